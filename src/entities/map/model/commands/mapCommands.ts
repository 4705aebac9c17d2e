import { MAX_TITLE_LENGTH, MAX_WOBBLE } from '@abstract/records/limits';
import type { MapStyle } from '@abstract/records/types';

import { validateText } from './limitChecks';
import { resetNodeOffsets } from './moveCommands';
import { createUpdate } from './recordChanges';
import type { MapCommand } from './types';

/** A layout change also clears every node offset. */
export function setMapStyle(style: Partial<MapStyle>): MapCommand {
  return context => {
    const { map } = context.document;
    const wobble = Math.round(
      Math.max(0, Math.min(MAX_WOBBLE, style.wobble ?? map.wobble)),
    );
    const isLayoutChanged = (style.layout ?? map.layout) !== map.layout;
    return [
      ...createUpdate(context, 'maps', map, { ...style, wobble }),
      ...(isLayoutChanged ? resetNodeOffsets()(context) : []),
    ];
  };
}

export function setMapTitle(title: string): MapCommand {
  return context =>
    createUpdate(context, 'maps', context.document.map, {
      title: validateText(title, MAX_TITLE_LENGTH),
    });
}
