import { useTranslation } from 'react-i18next';

import type { PlusFeature } from '@abstract/entitlement/plusFeatures';
import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { Touchable } from '@shared/ui/Touchable';

import { usePlusGate } from '../model/usePlusGate';
import { PlusBadge } from './PlusBadge';

const BADGE_HEIGHT = 20;

type Props = { feature: PlusFeature };

export function PlusBadgeButton({ feature }: Props) {
  const { t } = useTranslation('plus');
  const { isLocked, openPaywall } = usePlusGate(feature);

  return (
    isLocked && (
      <Touchable
        aria-label={t('aboutPlus')}
        onPress={openPaywall}
        alignItems="center"
        justifyContent="center"
        minWidth={TOUCH_TARGET_SIZE}
        minHeight={TOUCH_TARGET_SIZE}
        // The touch target overflows the heading row without making it taller.
        marginVertical={(BADGE_HEIGHT - TOUCH_TARGET_SIZE) / 2}
      >
        <PlusBadge />
      </Touchable>
    )
  );
}
