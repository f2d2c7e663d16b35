// Builds both release bundles, compiles them with hermesc, and fails if one holds a file of dev/.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);
const LARGEST_PART_COUNT = 5;
const MODULE_START = /^(?=__d\()/m;

function formatKilobytes(byteCount: number): string {
  return `${Math.round(byteCount / 1000)} kB`;
}

function getPartName(sourcePath: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? 'src';
}

function buildBundle(platform: string): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = `--platform ${platform} --dev false --minify true --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('react-native', ['bundle', ...options.split(' ')], {
    env: { TENDRIL_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  return bundlePath;
}

/** A minified bundle has the prelude, then one block per module, in the order of `sourcePaths`. */
function listLargestParts(bundlePath: string, sourcePaths: string[]): string[] {
  const modules = readFileSync(bundlePath, 'utf8').split(MODULE_START).slice(1);
  const modulePaths = sourcePaths.filter((source) => !source.startsWith('require-'));
  const sizeByPart = new Map<string, number>();
  modulePaths.slice(-modules.length).forEach((sourcePath, index) => {
    const name = getPartName(sourcePath);
    sizeByPart.set(name, (sizeByPart.get(name) ?? 0) + (modules[index]?.length ?? 0));
  });
  return [...sizeByPart]
    .sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
    .slice(0, LARGEST_PART_COUNT)
    .map(([name, size]) => `${name} ${formatKilobytes(size)}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => source.startsWith(path.resolve('dev') + path.sep));
  if (devSources.length > 0 || !sources.includes(path.resolve('src/App.tsx'))) {
    throw new Error(
      `${bundlePath} must hold src/App.tsx and no file of dev/, found [${devSources}]`,
    );
  }
  console.log(
    `${platform}: ${formatKilobytes(statSync(bundlePath).size)} of JavaScript, ` +
      `${formatKilobytes(statSync(`${bundlePath}.hbc`).size)} of bytecode\n` +
      `  largest parts: ${listLargestParts(bundlePath, sources).join(', ')}`,
  );
}
