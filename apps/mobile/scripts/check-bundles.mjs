// Exports the Android and iOS bundles, then checks their contents and their size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 6_500_000;
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE =
  /\/apps\/mobile\/(dev|test|e2e|bench)\/|\/apps\/mobile\/src\/.*\.test\.|\/node_modules\/sql\.js\//;
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes in ${path.basename(bundlePath)}, ${sources.length} modules`);

  assert(sources.includes('/apps/mobile/index.tsx'), `${platform} source map lacks the entry point`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${platform} bundle holds development code`,
  );
  if (hasHermesCompiler)
    assert(byteCount <= MAX_BYTECODE_BYTES, `${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
