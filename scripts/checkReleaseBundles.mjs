// Builds the release bundles as Gradle and Xcode do, compiles them to Hermes
// bytecode, and checks their size and content.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE =
  /^\/?(benchmarks|dev|e2e|simulation)\/|\.test\.|react-native-web/;
const HERMESC_DIRECTORY = {linux: 'linux64-bin', darwin: 'osx-bin'}[
  process.platform
];

const demoLogins = JSON.parse(readFileSync('dev/demoLogins.json', 'utf8'));
const demoCredentials = Object.values(demoLogins).flatMap(Object.values);

function buildBundle(platform, bundlePath) {
  execFileSync(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      stdio: 'inherit',
      env: {...process.env, EXPO_PUBLIC_API_URL: 'https://kakra.invalid'},
    },
  );
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size;
}

function checkContent(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const source = sources.find(path => DEVELOPMENT_SOURCE.test(path));
  if (source) {
    throw new Error(`${bundlePath} holds the development file ${source}`);
  }
  const code = readFileSync(bundlePath, 'utf8');
  const credential = demoCredentials.find(text => code.includes(text));
  if (credential) {
    throw new Error(`${bundlePath} holds the demo credential ${credential}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);
  checkContent(bundlePath);
  const byteCount = compileBytecode(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}
