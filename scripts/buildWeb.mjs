// Exports the web build to dist/, unless it is already newer than everything it is made from.
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';

const FOLDERS = [
  'Navigation',
  'Pages',
  'Components',
  'Context',
  'Storage',
  'Device',
  'Engine',
  'Content',
  'styles',
  'assets',
];
const FILES = [
  'App.js',
  'index.js',
  'app.json',
  'package.json',
  'babel.config.js',
  'metro.config.js',
];
const PAGE = 'dist/index.html';

const sources = [
  ...FILES,
  ...FOLDERS,
  ...FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((path) => `${folder}/${path}`),
  ),
];
const builtAt = existsSync(PAGE) ? statSync(PAGE).mtimeMs : 0;

if (sources.some((path) => statSync(path).mtimeMs > builtAt)) {
  execSync('npm run expo -- export --platform web', { stdio: 'inherit' });
}
