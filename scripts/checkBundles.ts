/** Exports the production iOS and Android bundles, and fails if either holds development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\//;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes has no compiler for Arm Linux, and bytecode adds nothing to this check.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('expo', ['export', ...options, ...platformOptions], {
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: 'inherit',
  });
}

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx`);
  }
  const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (leakedSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${leakedSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none for development`);
}
