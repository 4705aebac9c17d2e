import { defineActions } from '@entities/editor/model/actions/defineActions';
import { editorActions } from '@entities/editor/model/editorSlice';
import {
  rotateSticker,
  scaleSticker,
} from '@features/decorate-node/lib/transformSticker';
import {
  applyToSelectedStickers,
  selectHasOnlyStickersSelected,
} from '@features/decorate-node/model/stickerThunks';

const SCALE_STEP = 1.25;
const ROTATION_STEP_DEGREES = 15;

const COMMON_FIELDS = {
  modes: ['canvas'],
  isAvailable: selectHasOnlyStickersSelected,
} as const;

export const STICKER_ACTIONS = defineActions('canvas:shortcuts.groups.tools', {
  changeSticker: {
    ...COMMON_FIELDS,
    label: 'decorations:sticker.change',
    icon: 'smile',
    menuSection: 'node',
    thunk: dispatch =>
      dispatch(
        editorActions.setTool({
          kind: 'sticker',
          stickerId: null,
          isReplacing: true,
        }),
      ),
  },
  enlargeSticker: {
    ...COMMON_FIELDS,
    label: 'decorations:sticker.enlarge',
    description: 'decorations:descriptions.enlarge',
    icon: 'maximize-2',
    keys: { canvas: ['Alt+Shift+ArrowUp'] },
    menuSection: 'position',
    thunk: applyToSelectedStickers(record => scaleSticker(record, SCALE_STEP)),
  },
  shrinkSticker: {
    ...COMMON_FIELDS,
    label: 'decorations:sticker.shrink',
    description: 'decorations:descriptions.shrink',
    icon: 'minimize-2',
    keys: { canvas: ['Alt+Shift+ArrowDown'] },
    menuSection: 'position',
    thunk: applyToSelectedStickers(record =>
      scaleSticker(record, 1 / SCALE_STEP),
    ),
  },
  rotateStickerLeft: {
    ...COMMON_FIELDS,
    label: 'decorations:sticker.rotateLeft',
    description: 'decorations:descriptions.rotateLeft',
    icon: 'rotate-ccw',
    keys: { canvas: ['Alt+Shift+ArrowLeft'] },
    menuSection: 'position',
    thunk: applyToSelectedStickers(record =>
      rotateSticker(record, -ROTATION_STEP_DEGREES),
    ),
  },
  rotateStickerRight: {
    ...COMMON_FIELDS,
    label: 'decorations:sticker.rotateRight',
    description: 'decorations:descriptions.rotateRight',
    icon: 'rotate-cw',
    keys: { canvas: ['Alt+Shift+ArrowRight'] },
    menuSection: 'position',
    thunk: applyToSelectedStickers(record =>
      rotateSticker(record, ROTATION_STEP_DEGREES),
    ),
  },
});
