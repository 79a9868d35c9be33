/** Writes server/openapi.json and the app's types and limits. With --check, fails on drift. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function generateFiles(): Promise<Record<string, string>> {
  const documentText = execFileSync('poetry', ['run', 'python', '-m', 'sectorline.openapi'], {
    cwd: 'server',
    encoding: 'utf8',
  });
  const document = JSON.parse(documentText);
  const types = await generateTypes(documentText, { enumValues: true, defaultNonNullable: false });
  const limits = JSON.stringify(document['x-input-limits'], null, 2);
  return {
    'server/openapi.json': `${JSON.stringify(document, null, 2)}\n`,
    'src/lib/api/schema.ts': HEADER + astToString(types),
    'src/lib/api/limits.ts': `${HEADER}export const INPUT_LIMITS = ${limits} as const;\n`,
  };
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [filePath, content] of Object.entries(await generateFiles())) {
    if (!options.check) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} differs from the server's schemas. Run npm run generate:api.`);
      process.exitCode = 1;
    }
  }
}

void main();
