import { execSync } from 'node:child_process';

export const serverPort = Number(process.env.E2E_PORT ?? 8090);
export const appPort = serverPort + 1;
export const serverOrigin = `http://localhost:${serverPort}`;
export const appOrigin = `http://localhost:${appPort}`;

/** A database of its own for each `E2E_PORT`, on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = `/katouri_e2e_${serverPort}`;
  return url.href;
}

export function getChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim()
  );
}
