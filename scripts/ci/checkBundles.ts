/** Fails if a production bundle of `npm run build:native` contains a file from dev/. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/native';

const readJson = <Value>(fileName: string): Value =>
  JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, 'utf8'));

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { sources } = readJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  assert.ok(
    sources.includes('/src/createApp.tsx'),
    `${platform}: source paths have an unexpected form`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );
  console.log(`${platform}: none of ${sources.length} modules is from dev/`);
}
