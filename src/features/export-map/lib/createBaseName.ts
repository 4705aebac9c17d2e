import { truncateText } from '@shared/lib/text/truncateText';

/** At three UTF-8 bytes per unit, this allows for a suffix within 255 bytes. */
const MAX_BASE_NAME_LENGTH = 72;
/** Reserved by a file system, or a control or bidirectional formatting character. */
const UNSAFE_CHARACTER_PATTERN =
  /[<>:"/\\|?*\u202A-\u202E\u2066-\u2069]|[^ -~\u00A0-\uFFFF]/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a file name without extension, or '' when `title` has no usable character. */
export function createBaseName(title: string): string {
  const safeTitle = title
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ');
  return truncateText(safeTitle, MAX_BASE_NAME_LENGTH)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$&_');
}
