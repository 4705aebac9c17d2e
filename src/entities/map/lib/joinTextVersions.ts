const VERSION_SEPARATOR = '\n\n———\n\n';

const splitVersions = (text: string) => text.split(VERSION_SEPARATOR);

/**
 * Returns two concurrent edits of `base`, one after the other. A text that was
 * joined before is merged by version, so that further typing repeats nothing.
 */
export function joinTextVersions(
  base: string,
  first: string,
  second: string,
): string {
  const baseVersions = splitVersions(base);
  const sides = [first, second].map(splitVersions);
  const versions = [...new Set(sides.flat())].filter(
    version =>
      !baseVersions.includes(version) ||
      sides.every(side => side.includes(version)),
  );
  return versions
    .filter(
      version =>
        !versions.some(other => other !== version && other.startsWith(version)),
    )
    .join(VERSION_SEPARATOR);
}
