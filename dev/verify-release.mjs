// Exports both production bundles to dist/, then checks their size and that no release contains dev code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 7_000_000;

function readExportedJson(fileName) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('expo', ['export', '--source-maps', ...platformArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://katouri.example' },
  });
}

function verifySources(releaseName, sources, { entryPoint, devPattern }) {
  // If the paths had another form, `devPattern` would match nothing and the check would pass.
  if (!sources.includes(entryPoint)) reportFailure(`${releaseName}: ${entryPoint} is missing`);
  const devSources = sources.filter((source) => devPattern.test(source));
  console.log(`${releaseName}: ${sources.length} sources, ${devSources.length} from dev/`);
  for (const source of devSources) reportFailure(`${releaseName}: contains ${source}`);
}

function verifyBundle(platform) {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundle));
  console.log(`${platform}: ${size} bytes`);
  if (size > MAX_BUNDLE_BYTES) reportFailure(`${platform}: exceeds ${MAX_BUNDLE_BYTES} bytes`);

  const { sources } = readExportedJson(`${bundle}.map`);
  verifySources(platform, sources, { entryPoint: '/index.ts', devPattern: /^(\/server)?\/dev\// });
}

function verifyServer() {
  const output = execFileSync('go', ['-C', 'server', 'list', '-deps', './cmd/katouri']);
  verifySources('server', output.toString().trim().split('\n'), {
    entryPoint: 'katouri/server/cmd/katouri',
    devPattern: /^katouri\/server\/dev(\/|$)/,
  });
}

exportBundles();
PLATFORMS.forEach(verifyBundle);
verifyServer();
