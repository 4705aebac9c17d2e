import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createImageFields } from '@abstract/records/images';
import { MAX_IMAGE_LENGTH } from '@abstract/records/limits';
import { editorActions } from '@entities/editor/model/editorSlice';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { createId } from '@shared/lib/createId';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Sheet } from '@shared/ui/Sheet';
import { Slider } from '@shared/ui/Slider';

import { getImageLength, MIN_LONGER_LENGTH } from '../lib/imageCommands';
import { usePixelSize } from '../model/usePixelSize';
import { ImageButtons } from './ImageButtons';
import type { ImageDialogProps } from './types';

const LENGTH_STEP = 4;

/** Every resize while the sheet is open is part of one undo step. */
export function ImageOptionsSheet({
  record: { id: nodeId },
  image,
  onClose,
}: ImageDialogProps) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const [historyKey] = useState(createId);
  const pixelSize = usePixelSize(image);

  const resizeImage = (length: number) => {
    const fields = createImageFields({ ...image, ...pixelSize }, length);
    dispatch(editorActions.requestViewport({ kind: 'anchor', nodeId }));
    dispatch(executeCommand(updateNode(nodeId, fields), historyKey));
  };

  return (
    <Sheet isOpen isDimmed={false} title={t('photo')} onClose={onClose}>
      <Slider
        label={t('size')}
        minLabel={t('small')}
        maxLabel={t('large')}
        min={MIN_LONGER_LENGTH}
        max={MAX_IMAGE_LENGTH}
        step={LENGTH_STEP}
        value={getImageLength(image)}
        onChange={resizeImage}
      />
      <ImageButtons nodeId={nodeId} firstAction="fullScreen" />
    </Sheet>
  );
}
