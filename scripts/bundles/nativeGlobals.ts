import globals from 'globals';

/** The built-ins of Hermes. A member of `Intl` is listed as `Intl.<name>`. */
export const HERMES_GLOBALS = new Set([
  ...Object.keys(globals.es2020).filter(
    name => name !== 'Atomics' && name !== 'SharedArrayBuffer',
  ),
  'atob',
  'btoa',
  'Intl.Collator',
  'Intl.DateTimeFormat',
  'Intl.getCanonicalLocales',
  'Intl.NumberFormat',
  'TextEncoder',
  'WeakRef',
]);

/** What the app's source may read: Hermes's globals, and React Native's. */
export const NATIVE_GLOBALS = new Set([
  ...HERMES_GLOBALS,
  '__DEV__',
  'AbortController',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
  'URL',
  'URLSearchParams',
]);
