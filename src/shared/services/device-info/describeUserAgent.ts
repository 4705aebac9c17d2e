type NamePattern = [name: string, pattern: RegExp];

// A user agent also names the products that it derives from, so order matters.
const BROWSERS: NamePattern[] = [
  ['Edge', /Edg(A|iOS)?\//],
  ['Opera', /OPR\//],
  ['Firefox', /Firefox\/|FxiOS\//],
  ['Chrome', /Chrome\/|CriOS\//],
  ['Safari', /Safari\//],
];
const SYSTEMS: NamePattern[] = [
  ['iPhone', /iPhone/],
  ['iPad', /iPad/],
  ['Android', /Android/],
  ['Chromebook', /CrOS/],
  ['Mac', /Macintosh/],
  ['Windows', /Windows/],
  ['Linux', /Linux/],
];

/** Returns a language-neutral device name such as "Firefox (Windows)". */
export function describeUserAgent(userAgent: string): string {
  const findName = (patterns: NamePattern[]) =>
    patterns.find(([, pattern]) => pattern.test(userAgent))?.[0];
  const browserName = findName(BROWSERS) ?? 'Web';
  const systemName = findName(SYSTEMS);

  return systemName ? `${browserName} (${systemName})` : browserName;
}
