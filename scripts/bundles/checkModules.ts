import fs from 'node:fs';

import type { Bundle } from './buildBundles';
import { findUnsupportedGlobals } from './findUnsupportedGlobals';

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e)\/|^(src|functions\/src)\/(.*\/)?(testing\/|[^/]*\.test\.)/;
const APP_MODULE_PATTERN = /^(src\/.*\.tsx?|index\.js)$/;

export function checkProductionModules({
  name,
  entryPath,
  modulePaths,
}: Bundle): string[] {
  // Otherwise a change in a bundler's path format would disable the check.
  if (!modulePaths.includes(entryPath)) {
    return [`${name}: modulePaths does not include entryPath ${entryPath}`];
  }
  return modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `${name}: contains development module ${modulePath}`);
}

export function checkNativeModules({ name, modulePaths }: Bundle): string[] {
  return modulePaths.flatMap(modulePath => {
    if (modulePath.endsWith('.ttf')) {
      return `${name}: ${modulePath} is a Metro asset, but the native projects package the fonts`;
    }
    if (!APP_MODULE_PATTERN.test(modulePath)) {
      return [];
    }
    const source = fs.readFileSync(modulePath, 'utf8');
    return findUnsupportedGlobals(source, modulePath).map(
      globalName =>
        `${name}: ${modulePath} reads undefined global ${globalName}`,
    );
  });
}
