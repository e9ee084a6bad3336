import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_COMMAND_TIMEOUT_MS, runExpoCommand } from '@/test/support/runExpoCommand';

/** The Hermes compiler has no build for Linux on Arm, where the size limit applies to the minified JavaScript. */
const BYTECODE_ARGUMENTS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const MAX_BYTECODE_BYTES = 4_500_000;

let outputDirectory;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function getPlatformFiles(platform) {
  return readJson('metadata.json').fileMetadata[platform];
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'stonecrop-export-'));
  runExpoCommand([
    'export',
    ...BYTECODE_ARGUMENTS,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPO_COMMAND_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const getSourcePaths = () => readJson(`${getPlatformFiles(platform).bundle}.map`).sources;

  it('contains the real adapters', () => {
    expect(getSourcePaths()).toContain('/services/deviceServices.ts');
  });

  it('contains no development or test module', () => {
    const toolingPattern = /^\/(dev|test|e2e|benchmarks)\/|\.(test|fake)\.tsx?$/;

    expect(getSourcePaths().filter((sourcePath) => toolingPattern.test(sourcePath))).toEqual([]);
  });
});

it('keeps the iOS bytecode within 4.5 MB', () => {
  const { size } = statSync(path.join(outputDirectory, getPlatformFiles('ios').bundle));

  expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});

it('ships three text weights and one icon font on iOS', () => {
  expect(getPlatformFiles('ios').assets.filter((asset) => asset.ext === 'ttf')).toHaveLength(4);
});
