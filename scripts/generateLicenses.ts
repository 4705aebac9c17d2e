/** Writes the licence lists of Settings > About from the installed packages. */
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { License } from '../src/screens/ui/about/types';

const FONT_PACKAGE_PREFIX = '@expo-google-fonts/';
const EMOJI_FONT_PACKAGE = 'twemoji-colr-font';
/** CC BY requires a credit, which the package's licence file lacks. */
const EMOJI_CREDIT =
  'Graphics © Twitter, Inc. and other contributors (https://github.com/jdecked/twemoji), converted to a font with Mozilla’s twemoji-colr.';
/** Build tools, type declarations and the Firebase products that no bundle contains. */
const UNBUNDLED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|@grpc\/|babel-plugin-|jest-|metro-(?!runtime$))/,
  /^(commander|hermes-compiler|yargs)$/,
  /^@firebase\/(?!(app|auth|component|firestore|functions|logger|util|webchannel-wrapper)$)/,
];
/** Its LICENSE file is the unmodified text, which names no copyright holder. */
const APACHE_LICENSE_PACKAGE = 'typescript';
/** vite-plugin-pwa, a development dependency, bundles it into sw.js. */
const SERVICE_WORKER_PACKAGE = 'workbox-precaching';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const MARKDOWN_SYNTAX_PATTERN = /#+ |\*\*/g;
const rootDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(rootDirectory, 'assets/licenses');

type Manifest = {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
};

function readJsonFile<Content>(directory: string, fileName: string) {
  const json = fs.readFileSync(path.join(directory, fileName), 'utf8');
  return JSON.parse(json) as Content;
}

function findPackageDirectory(name: string, dependentDirectory: string) {
  const directory = createRequire(path.join(dependentDirectory, 'package.json'))
    .resolve.paths(`${name}/`)
    ?.map(modulesDirectory => path.join(modulesDirectory, name))
    .find(candidate => fs.existsSync(candidate));
  if (!directory) {
    throw new Error(
      `Package ${name} of ${dependentDirectory} is not installed`,
    );
  }
  return directory;
}

function listProductionDirectories(): string[] {
  const directories = new Set([
    rootDirectory,
    findPackageDirectory(SERVICE_WORKER_PACKAGE, rootDirectory),
  ]);
  for (const directory of directories) {
    const { dependencies = {} } = readJsonFile<Manifest>(
      directory,
      'package.json',
    );
    for (const name of Object.keys(dependencies)) {
      if (!UNBUNDLED_PACKAGE_PATTERNS.some(pattern => pattern.test(name))) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  return [...directories].slice(1);
}

/** Joins hard-wrapped lines, so that the text wraps to the screen width. */
function readLicenseText(directory: string, fileNamePattern: RegExp): string {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && fileNamePattern.test(entry.name))
    .map(entry => fs.readFileSync(path.join(directory, entry.name), 'utf8'))
    .join('\n\n')
    .replace(/^[-=]{5,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

const apacheLicenseText = readLicenseText(
  findPackageDirectory(APACHE_LICENSE_PACKAGE, rootDirectory),
  LICENSE_FILE_PATTERN,
);
const licensesByList = {
  fonts: new Map<string, License>(),
  libraries: new Map<string, License>(),
};

for (const directory of listProductionDirectories()) {
  const { name, version, license } = readJsonFile<Manifest>(
    directory,
    'package.json',
  );
  if (name.startsWith(FONT_PACKAGE_PREFIX)) {
    licensesByList.fonts.set(name, {
      name: readJsonFile<{ family: string }>(directory, 'metadata.json').family,
      summary: 'SIL Open Font License 1.1',
      text: readLicenseText(directory, /^LICENSE_FONT/),
    });
  } else if (name === EMOJI_FONT_PACKAGE) {
    licensesByList.fonts.set(name, {
      name: 'Twemoji',
      summary: 'CC BY 4.0 · SIL Open Font License 1.1',
      text: `${EMOJI_CREDIT}\n\n${readLicenseText(directory, LICENSE_FILE_PATTERN).replace(MARKDOWN_SYNTAX_PATTERN, '')}`,
    });
  } else if (!licensesByList.libraries.has(name)) {
    licensesByList.libraries.set(name, {
      name,
      summary: license ? `${version} · ${license}` : version,
      text:
        readLicenseText(directory, LICENSE_FILE_PATTERN) ||
        (license === 'Apache-2.0' ? apacheLicenseText : ''),
    });
  }
}

fs.mkdirSync(outputDirectory, { recursive: true });
for (const [listName, licenses] of Object.entries(licensesByList)) {
  const sortedLicenses = [...licenses.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  fs.writeFileSync(
    path.join(outputDirectory, `${listName}.json`),
    JSON.stringify(sortedLicenses),
  );
}
