import { MAX_LINK_URL_LENGTH } from './limits';

/** The only schemes that the app stores and opens. */
export const LINK_URL_PATTERN = /^(?:https?:\/\/|mailto:)\S+$/;
const MAX_HOST_LABEL_LENGTH = 28;

/**
 * Returns the host that a browser would contact, or the address of a `mailto:`
 * URL. A backslash ends the authority, and user information is left out.
 */
export function getLinkHost(url: string): string {
  const match =
    /^mailto:([^?]*)/.exec(url) ??
    /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]*)/i.exec(url);
  return match?.[1] ?? '';
}

/** Returns `text` as a valid `linkUrl` when all of it is one URL. */
export function parseLinkUrl(text: string): string | undefined {
  // Every label passes through here, and few have a colon.
  if (!text.includes(':')) {
    return undefined;
  }
  const url = text.trim().replace(/^\w+:/, scheme => scheme.toLowerCase());
  return url.length <= MAX_LINK_URL_LENGTH &&
    LINK_URL_PATTERN.test(url) &&
    getLinkHost(url) !== ''
    ? url
    : undefined;
}

/** Returns the URL that a node opens: its `linkUrl`, else a label that is one URL. */
export function getLinkUrl(node: { text: string; linkUrl?: string }) {
  return parseLinkUrl(node.linkUrl ?? node.text);
}

/** True for a label that is only the node's URL, which is shown as a chip. */
export function isUrlLabel(node: { text: string; linkUrl?: string }): boolean {
  const url = parseLinkUrl(node.text);
  return url !== undefined && url === getLinkUrl(node);
}

/** A long host keeps its end, which names the site's owner. */
export function formatLinkHost(url: string): string {
  const characters = [...getLinkHost(url)];
  return characters.length > MAX_HOST_LABEL_LENGTH
    ? `…${characters.slice(1 - MAX_HOST_LABEL_LENGTH).join('')}`
    : characters.join('');
}
