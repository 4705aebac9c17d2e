import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@entities/map/model/librarySlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';

import { StartPairingButton } from './StartPairingButton';

type Props = { onEnterCode: () => void };

export function PairingButtons({ onEnterCode }: Props) {
  const { t } = useTranslation('sync');
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <>
      <StartPairingButton isDisabled={!isOnline} />
      <Button
        variant="secondary"
        label={t('pairing.enterCode')}
        isDisabled={!isOnline}
        minHeight={48}
        onPress={onEnterCode}
      />
    </>
  );
}
