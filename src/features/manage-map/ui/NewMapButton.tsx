import { useTranslation } from 'react-i18next';

import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { OUTLINE_WIDTH } from '@shared/ui/OutlinedCard';
import { XStack } from '@shared/ui/Stacks';

import { useMapCreation } from '../model/useMapCreation';

/** The ring separates a button from the outlines of the cards beneath it. */
const FLOATING_STYLE = {
  minHeight: 52,
  borderRadius: '$card',
  boxShadow: '0 0 0 3px $background, 0 4px 16px $scrim',
} as const;

type Props = { isFloating?: boolean; onOpenTemplates: () => void };

/** New map, with Templates beside it. */
export function NewMapButton({ isFloating = false, onOpenTemplates }: Props) {
  const { t } = useTranslation('library');
  const { openEmptyMap } = useMapCreation();
  const templateProps = {
    icon: 'grid',
    label: t('templates'),
    'aria-haspopup': 'dialog',
    onPress: onOpenTemplates,
  } as const;

  return (
    <XStack gap={10}>
      {isFloating ? (
        <IconButton
          {...templateProps}
          {...FLOATING_STYLE}
          width={52}
          borderWidth={OUTLINE_WIDTH}
          borderColor="$outline"
          backgroundColor="$surface"
          hoverStyle={{ backgroundColor: '$surfaceMuted' }}
          pressStyle={{ backgroundColor: '$border' }}
        />
      ) : (
        <Button {...templateProps} variant="secondary" paddingHorizontal={14} />
      )}
      <Button
        icon="plus"
        label={t('newMap')}
        onPress={openEmptyMap}
        {...(isFloating && FLOATING_STYLE)}
      />
    </XStack>
  );
}
