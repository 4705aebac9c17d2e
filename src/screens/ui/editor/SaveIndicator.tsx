import { useTranslation } from 'react-i18next';

import { selectSaveStatus } from '@entities/map/model/librarySlice';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

const UNSAVED = {
  key: 'unsaved',
  icon: 'alert-circle',
  color: '$danger',
} as const;
const APPEARANCES = {
  saved: { key: 'saved', icon: 'check', color: '$textSecondary' },
  saving: { key: 'saving', icon: 'check', color: '$textSecondary' },
  failed: UNSAVED,
  newerFormat: UNSAVED,
} as const;

/** Not a live region: the status changes with every keystroke. */
export function SaveIndicator() {
  const { t } = useTranslation('canvas');
  const isWide = useIsWideLayout();
  const { key, icon, color } = APPEARANCES[useAppSelector(selectSaveStatus)];
  const label = t(`saveStatus.${key}`);

  return (
    <XStack role="img" aria-label={label} gap={6}>
      <Icon
        name={icon}
        size={15}
        color={key === 'saving' ? '$border' : color}
      />
      {isWide && (
        <Text fontSize={13} color={color} minWidth={42}>
          {label}
        </Text>
      )}
    </XStack>
  );
}
