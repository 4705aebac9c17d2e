import { useTranslation } from 'react-i18next';

import type { StickerId } from '@abstract/records/types';
import { StickerImage } from '@entities/scene/ui/StickerImage';
import { RadioGroup } from '@shared/ui/RadioGroup';
import { Touchable } from '@shared/ui/Touchable';

import { useHasSingleRow } from '../../model/useHasSingleRow';

type Props = {
  label: string;
  stickerIds: readonly StickerId[];
  onSelect: (stickerId: StickerId) => void;
};

export function StickerGrid({ label, stickerIds, onSelect }: Props) {
  const { t } = useTranslation('canvas');
  const rowCount = useHasSingleRow() ? 1 : 2;

  return (
    <RadioGroup label={label} paddingHorizontal={3}>
      {stickerIds.map(stickerId => (
        <Touchable
          key={stickerId}
          role="radio"
          aria-checked={false}
          aria-label={t(`stickers.${stickerId}`)}
          width={`${Math.floor((1000 * rowCount) / stickerIds.length) / 10}%`}
          height={48}
          alignItems="center"
          justifyContent="center"
          onPress={() => onSelect(stickerId)}
        >
          <StickerImage stickerId={stickerId} size={42} />
        </Touchable>
      ))}
    </RadioGroup>
  );
}
