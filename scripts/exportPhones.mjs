// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT = 'build/phones';
// React Native ships no Hermes compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

execSync(
  `npm run expo -- export --platform android --platform ios --output-dir ${OUTPUT}${hasCompiler ? '' : ' --no-bytecode'}`,
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

console.log(`\nPhone bundles (${hasCompiler ? 'Hermes bytecode' : 'JavaScript'})`);
const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT}/metadata.json`, 'utf8'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  console.log(`  ${platform}: ${(statSync(`${OUTPUT}/${bundle}`).size / 1e6).toFixed(2)} MB`);
}
