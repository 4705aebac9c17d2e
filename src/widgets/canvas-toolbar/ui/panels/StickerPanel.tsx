import { useTranslation } from 'react-i18next';

import {
  FREE_STICKER_IDS,
  PLUS_STICKER_IDS,
} from '@abstract/records/constants';
import type { StickerId } from '@abstract/records/types';
import { editorActions } from '@entities/editor/model/editorSlice';
import { usePlusGate } from '@entities/entitlement/model/usePlusGate';
import { PlusBadgeButton } from '@entities/entitlement/ui/PlusBadgeButton';
import { StickerImage } from '@entities/scene/ui/StickerImage';
import { pickSticker } from '@features/decorate-node/model/stickerThunks';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { ApplyToolButton } from './ApplyToolButton';
import { StickerGrid } from './StickerGrid';
import { ToolHint } from './ToolHint';
import { ToolPanel } from './ToolPanel';

type Props = { selectedStickerId: StickerId | null };

export function StickerPanel({ selectedStickerId }: Props) {
  const { t } = useTranslation(['canvas', 'decorations']);
  const dispatch = useAppDispatch();
  const { requirePlus } = usePlusGate('stickerPack');
  const selectSticker = (stickerId: StickerId) =>
    dispatch(pickSticker(stickerId));
  const openPicker = () =>
    dispatch(editorActions.setTool({ kind: 'sticker', stickerId: null }));

  if (selectedStickerId) {
    return (
      <ToolPanel
        header={
          <>
            <Touchable
              aria-label={t('tools.changeSticker')}
              padding={3}
              onPress={openPicker}
            >
              <StickerImage stickerId={selectedStickerId} size={38} />
            </Touchable>
            <ToolHint>{t('decorations:sticker.stampHint')}</ToolHint>
            <ApplyToolButton />
          </>
        }
      />
    );
  }
  return (
    <ToolPanel header={<ToolHint>{t('hints.stickerChoice')}</ToolHint>}>
      <StickerGrid
        label={t('tools.freeStickers')}
        stickerIds={FREE_STICKER_IDS}
        onSelect={selectSticker}
      />
      <XStack minHeight={32} paddingLeft={10} gap={6}>
        <Text variant="secondary">{t('tools.stickerPack')}</Text>
        <PlusBadgeButton feature="stickerPack" />
      </XStack>
      <StickerGrid
        label={t('tools.stickerPack')}
        stickerIds={PLUS_STICKER_IDS}
        onSelect={stickerId => requirePlus(() => selectSticker(stickerId))}
      />
    </ToolPanel>
  );
}
