import fs from 'node:fs/promises';

import {
  buildFunctionsBundle,
  buildNativeBundle,
  buildWebBundle,
  NATIVE_OUTPUT_DIRECTORY,
} from './bundles/buildBundles';
import {
  checkNativeModules,
  checkProductionModules,
} from './bundles/checkModules';
import {
  checkBillingModules,
  checkPackagedFonts,
  checkPurposeStrings,
} from './bundles/checkNativeProjects';
import { checkStartupSize } from './bundles/checkStartupSize';

async function checkBundles(): Promise<void> {
  await fs.rm(NATIVE_OUTPUT_DIRECTORY, { recursive: true, force: true });
  await fs.mkdir(NATIVE_OUTPUT_DIRECTORY, { recursive: true });

  // These replace files in the tree, so they finish before Metro crawls it.
  const [webBundle, functionsBundle, codegenErrors] = await Promise.all([
    buildWebBundle(),
    buildFunctionsBundle(),
    checkBillingModules(),
  ]);
  const nativeBundles = await Promise.all([
    buildNativeBundle('ios'),
    buildNativeBundle('android'),
  ]);
  const bundles = [webBundle, functionsBundle, ...nativeBundles];
  const errors = [
    ...codegenErrors,
    ...bundles.flatMap(checkProductionModules),
    ...nativeBundles.flatMap(checkNativeModules),
    ...checkPackagedFonts(webBundle),
    ...checkPurposeStrings(),
    ...checkStartupSize(webBundle.chunks),
  ];

  for (const { name, modulePaths } of bundles) {
    console.log(`${name}: ${modulePaths.length} modules`);
  }
  errors.forEach(error => console.error(error));
  process.exitCode = errors.length > 0 ? 1 : 0;
}

void checkBundles();
