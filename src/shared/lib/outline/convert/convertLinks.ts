import { parseLinkUrl } from '@abstract/records/links';

export const WEB_ADDRESS_PATTERN = /^(?:https?:|ftp:|mailto:|tel:|www\.)/i;

/** Returns the first address that can be opened, and the others that `text` lacks. */
export function convertLinks(links: string[], text: string) {
  const addresses = [...new Set(links)]
    .filter(link => WEB_ADDRESS_PATTERN.test(link))
    .map(link => ({
      link,
      url: parseLinkUrl(
        link
          .trim()
          .replace(/^www\./i, 'https://$&')
          .replace(/\s/g, encodeURIComponent),
      ),
    }));
  const primaryAddress = addresses.find(({ url }) => url);
  return {
    linkUrl: primaryAddress?.url,
    otherLinks: addresses
      .filter(address => address !== primaryAddress)
      .map(({ link }) => link)
      .filter(link => !text.includes(link.replace(/^mailto:/, ''))),
  };
}
