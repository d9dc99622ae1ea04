import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { serverPort } from './environment';

export async function sendWhatsAppMessage(text: string): Promise<void> {
  const env = { ...process.env, PORT: String(serverPort) };
  await promisify(execFile)('npm', ['run', 'dev:whatsapp', '--', text], { env });
}
