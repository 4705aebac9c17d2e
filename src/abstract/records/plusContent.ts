import {
  DEFAULT_PAPER_COLOR,
  DEFAULT_PAPER_TYPE,
  FREE_STICKER_IDS,
  PLUS_STICKER_IDS,
} from './constants';
import type {
  DecorationContent,
  MapStyle,
  RecordChange,
  StickerId,
} from './types';

function isPlusSticker(stickerId: StickerId): boolean {
  return PLUS_STICKER_IDS.some(plusStickerId => plusStickerId === stickerId);
}

export function isPlusDecoration(decoration: DecorationContent): boolean {
  return decoration.kind === 'sticker' && isPlusSticker(decoration.stickerId);
}

export function hasPlusPaper(style: MapStyle): boolean {
  return (
    style.paperType !== DEFAULT_PAPER_TYPE ||
    style.paperColor !== DEFAULT_PAPER_COLOR
  );
}

/** True when `change` places Plus content. Editing saved content is free. */
export function addsPlusContent({
  collection,
  before,
  after,
}: RecordChange): boolean {
  if (collection === 'maps') {
    return (
      (after.paperType !== before?.paperType &&
        after.paperType !== DEFAULT_PAPER_TYPE) ||
      (after.paperColor !== before?.paperColor &&
        after.paperColor !== DEFAULT_PAPER_COLOR)
    );
  }
  return (
    collection === 'decorations' &&
    after.kind === 'sticker' &&
    isPlusSticker(after.stickerId) &&
    !(before?.kind === 'sticker' && before.stickerId === after.stickerId)
  );
}

export function substituteFreePaper<Style extends MapStyle>(
  style: Style,
): Style {
  return {
    ...style,
    paperType: DEFAULT_PAPER_TYPE,
    paperColor: DEFAULT_PAPER_COLOR,
  };
}

export function substituteFreeSticker<Decoration extends DecorationContent>(
  decoration: Decoration,
): Decoration {
  return isPlusDecoration(decoration)
    ? { ...decoration, stickerId: FREE_STICKER_IDS[0] }
    : decoration;
}
