// Checks, without the Android SDK or Xcode, that each native dependency is
// autolinked on both platforms and that React Native's codegen accepts its specs.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
const nativePackages = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

function readAutolinking(command, platform) {
  const args = ['expo-modules-autolinking', command, '--json', '-p', platform];
  return JSON.parse(execFileSync('npx', args, {encoding: 'utf8'}));
}

function listLinkedPackages(platform) {
  const {modules} = readAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const config = readAutolinking('react-native-config', platform);
  return [
    ...modules.map(module => module.packageName),
    ...Object.values(config.dependencies)
      .filter(library => library.platforms[platform])
      .map(library => library.name),
  ];
}

for (const platform of ['android', 'ios']) {
  const linkedPackages = listLinkedPackages(platform);
  const missing = nativePackages.filter(name => !linkedPackages.includes(name));
  if (missing.length > 0) {
    throw new Error(`not autolinked on ${platform}: ${missing.join(', ')}`);
  }
  console.log(
    `${platform}: ${nativePackages.length} native packages are autolinked`,
  );
}

execFileSync('node', [
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
  '--path=.',
  '--targetPlatform=all',
  '--outputPath=build/codegen',
]);
console.log('codegen: generated for both platforms');
