import fs from 'node:fs';
import path from 'node:path';

import { type Bundle, NATIVE_OUTPUT_DIRECTORY } from './buildBundles';
import { runReactNativeCli } from './runCommand';

const CODEGEN_DIRECTORY = `${NATIVE_OUTPUT_DIRECTORY}/codegen`;
const FONT_DIRECTORY = 'node_modules/@expo-google-fonts';
const EMOJI_FONT_PATH = 'assets/fonts/Twemoji.ttf';
const FONT_LIST_PATHS = [
  'android/app/fonts.gradle',
  'ios/Inksprig.xcodeproj/project.pbxproj',
];
const KOTLIN_MODULE_PATH =
  'android/app/src/main/java/app/inksprig/billing/StoreBillingModule.kt';
const OBJECTIVE_C_MODULE_PATH = 'ios/Inksprig/Billing/StoreBillingModule.mm';
const PURPOSE_STRING_PATHS = [
  'ios/Inksprig/Info.plist',
  'ios/Inksprig/en.lproj/InfoPlist.strings',
  'ios/Inksprig/ja.lproj/InfoPlist.strings',
];
/** react-native-share links Photos, so App Store Connect requires these. */
const REQUIRED_PURPOSE_KEYS = [
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readText = (filePath: string) => fs.readFileSync(filePath, 'utf8');

function readGeneratedFile(fileName: string): string {
  const filePath = fs
    .readdirSync(CODEGEN_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .find(candidatePath => path.basename(candidatePath) === fileName);
  if (!filePath) {
    throw new Error(`Codegen did not write fileName ${fileName}`);
  }
  return readText(path.join(CODEGEN_DIRECTORY, filePath));
}

/** Lists Java or Kotlin methods as `name/parameterCount`. */
function listJvmMethods(source: string): string[] {
  return [
    ...source.matchAll(/(?:abstract void|override fun) (\w+)\(([^)]*)/g),
  ].map(
    ([, name, parameters]) =>
      `${name}/${parameters?.match(/\w[^,]*/g)?.length}`,
  );
}

function listSelectors(source: string): string[] {
  return (source.match(/- \(void\)[^;{]*reject:/g) ?? []).map(declaration =>
    (declaration.match(/\w+:/g) ?? []).join(''),
  );
}

function checkMethods(
  generatedFileName: string,
  modulePath: string,
  listMethods: (source: string) => string[],
): string[] {
  const expectedMethods = listMethods(readGeneratedFile(generatedFileName));
  const actualMethods = listMethods(readText(modulePath));
  return expectedMethods.length === 0
    ? [`codegen: ${generatedFileName} declares no method`]
    : expectedMethods
        .filter(method => !actualMethods.includes(method))
        .map(method => `codegen: ${modulePath} does not implement ${method}`);
}

/** Runs codegen, and compares its interfaces with both billing modules. */
export async function checkBillingModules(): Promise<string[]> {
  await runReactNativeCli(['codegen', `--outputPath=${CODEGEN_DIRECTORY}`]);
  return [
    ...checkMethods(
      'NativeStoreBillingSpec.java',
      KOTLIN_MODULE_PATH,
      listJvmMethods,
    ),
    ...checkMethods('InksprigSpec.h', OBJECTIVE_C_MODULE_PATH, listSelectors),
  ];
}

/** Checks that both native projects package every map font of `webBundle`. */
export function checkPackagedFonts(webBundle: Bundle): string[] {
  const fontPaths = webBundle.modulePaths
    .filter(modulePath => modulePath.startsWith(FONT_DIRECTORY))
    .map(modulePath => path.relative(FONT_DIRECTORY, modulePath));
  if (fontPaths.length === 0) {
    return [`web: contains no font from ${FONT_DIRECTORY}`];
  }
  return FONT_LIST_PATHS.flatMap(listPath =>
    [...fontPaths, EMOJI_FONT_PATH]
      .filter(fontPath => !readText(listPath).includes(fontPath))
      .map(fontPath => `${listPath}: does not package ${fontPath}`),
  );
}

/** Checks that each iOS purpose string is declared, and in both languages. */
export function checkPurposeStrings(): string[] {
  const keys = new Set([
    ...REQUIRED_PURPOSE_KEYS,
    ...PURPOSE_STRING_PATHS.flatMap(
      filePath => readText(filePath).match(/NS\w+UsageDescription/g) ?? [],
    ),
  ]);
  return PURPOSE_STRING_PATHS.flatMap(filePath =>
    [...keys]
      .filter(key => !readText(filePath).includes(key))
      .map(key => `${filePath}: does not define ${key}`),
  );
}
