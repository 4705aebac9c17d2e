import vm from 'node:vm';

import { HERMES_GLOBALS } from '../../../scripts/bundles/nativeGlobals';

/** Returns the global object of a new realm that has only Hermes's built-ins. */
export function createHermesGlobal() {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const [object, prefix] of [
    [global, ''],
    [global.Intl, 'Intl.'],
  ]) {
    Object.getOwnPropertyNames(object)
      .filter(name => !HERMES_GLOBALS.has(prefix + name))
      .forEach(name => delete object[name]);
  }
  return Object.assign(global, {
    global,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    TextEncoder: class extends TextEncoder {
      encode = text => new global.Uint8Array(super.encode(text));
    },
  });
}

/** Copies JSON data into the realm of `global`, as a call from native code does. */
export function copyToRealm(global, value) {
  return typeof value === 'object'
    ? global.JSON.parse(JSON.stringify(value))
    : value;
}
