// Builds the release JavaScript for both platforms and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', 'test', 'node_modules/react-native-web'];

function buildBundle(platform, bundlePath) {
  const args = [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also pass unminified code to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync(process.execPath, args, { stdio: 'inherit' });
}

function checkSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = FORBIDDEN_DIRECTORIES.flatMap(directory =>
    sources.filter(source => source.startsWith(path.resolve(directory) + path.sep)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains development code:\n${forbiddenSources.join('\n')}`);
  }
}

function compileBundle(bundlePath, bytecodePath) {
  // -w silences the warnings about globals that React Native defines at run time.
  const args = ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath, bundlePath];
  execFileSync(HERMESC_PATH, args, { stdio: 'inherit' });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  compileBundle(bundlePath, bytecodePath);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
}
