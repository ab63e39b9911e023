// Checks the output of `npm run build:native`: no development module, and a size within the budget.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EMBEDDED_FONTS } from '@/app.config';
import { sumBy } from '@/lib/collections';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTE_COUNT = 6.5 * BYTES_PER_MEGABYTE;
const OUTPUT_DIRECTORY = path.resolve('dist');

// Source map paths start with a slash and are relative to the project root.
const RELEASE_ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\//;

const platformOutputSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformOutputSchema, android: platformOutputSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type PlatformOutput = z.infer<typeof platformOutputSchema>;

function readOutputJson(relativePath: string): unknown {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  assert(existsSync(filePath), `${filePath} does not exist; run "npm run build:native" first`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function sumFileSizes(filePaths: string[]): number {
  return sumBy([...new Set(filePaths)], (filePath) => statSync(filePath).size);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkSources(platform: string, { bundle }: PlatformOutput): void {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  // Also detects a change of the path format, after which the pattern would match nothing.
  assert(sources.includes(RELEASE_ENTRY_SOURCE), `The ${platform} source map lacks ${RELEASE_ENTRY_SOURCE}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains development modules: ${developmentSources.join(', ')}`,
  );
}

function checkSize(platform: string, { bundle, assets }: PlatformOutput): void {
  const bytecodeByteCount = sumFileSizes([path.join(OUTPUT_DIRECTORY, bundle)]);
  const assetByteCount = sumFileSizes([
    ...assets.map((asset) => path.join(OUTPUT_DIRECTORY, asset.path)),
    ...EMBEDDED_FONTS.map((font) => require.resolve(font.path)),
  ]);
  const totalByteCount = bytecodeByteCount + assetByteCount;

  console.log(
    `${platform}: ${formatMegabytes(totalByteCount)}`,
    `(bytecode ${formatMegabytes(bytecodeByteCount)}, assets ${formatMegabytes(assetByteCount)})`,
  );
  assert(
    totalByteCount <= MAX_BYTE_COUNT,
    `The ${platform} output has ${totalByteCount} bytes; expected at most ${MAX_BYTE_COUNT}`,
  );
}

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, output] of Object.entries(fileMetadata)) {
  checkSources(platform, output);
  checkSize(platform, output);
}
