import { parseLinkUrl } from '@abstract/records/links';

const EMAIL_PATTERN = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const BARE_HOST_PATTERN = /^[^\s@:/.]+\.[^\s@:/]+(?::\d+)?(?:\/|$)/;

/** Returns the `linkUrl` of an address that was typed with or without its scheme. */
export function parseLinkInput(input: string): string | undefined {
  // Only the part before the path is typed in full-width characters by mistake.
  const text = input
    .trim()
    .replace(/^[^/]*(?:\/\/[^/]*)?/, prefix => prefix.normalize('NFKC'));
  if (EMAIL_PATTERN.test(text)) {
    return parseLinkUrl(`mailto:${text}`);
  }
  const url = BARE_HOST_PATTERN.test(text) ? `https://${text}` : text;
  return parseLinkUrl(url.replace(/\s/g, encodeURIComponent));
}
