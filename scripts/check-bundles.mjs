/** Exports the production iOS and Android bundles, then checks their sources and their size. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /^\/?(\.\.\/)*(dev|e2e|(mobile\/)?src\/testing)\/|@fourscore\/dev/;

const mobileDirectory = path.resolve(import.meta.dirname, '../mobile');
const outputDirectory = path.join(mobileDirectory, 'dist');

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function findProblems(platform, bundlePath) {
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );
  return [
    ...sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `bundle contains ${source}`),
    // Guards FORBIDDEN_SOURCE against a change in the source map's path format.
    ...(sources.includes('/mobile/src/App.tsx')
      ? []
      : ['source map does not list /mobile/src/App.tsx']),
    ...(size < MAX_BYTECODE_BYTES
      ? []
      : [`bytecode must be under ${MAX_BYTECODE_BYTES} bytes, got ${size}`]),
  ].map((problem) => `${platform}: ${problem}`);
}

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    cwd: mobileDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { FOURSCORE_API_URL: 'https://api.fourscore.invalid', ...process.env },
  },
);

const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
const problems = ['ios', 'android'].flatMap((platform) =>
  findProblems(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
