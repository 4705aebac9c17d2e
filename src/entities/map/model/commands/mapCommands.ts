import { MAX_TITLE_LENGTH, MAX_WOBBLE } from '@abstract/records/limits';
import type { MapStyle } from '@abstract/records/types';

import { validateText } from './limitChecks';
import { createUpdate } from './recordChanges';
import type { MapCommand } from './types';

export function setMapStyle(style: Partial<MapStyle>): MapCommand {
  return context => {
    const { map } = context.document;
    const wobble = Math.round(
      Math.max(0, Math.min(MAX_WOBBLE, style.wobble ?? map.wobble)),
    );
    return createUpdate(context, 'maps', map, { ...style, wobble });
  };
}

export function setMapTitle(title: string): MapCommand {
  return context =>
    createUpdate(context, 'maps', context.document.map, {
      title: validateText(title, MAX_TITLE_LENGTH),
    });
}
