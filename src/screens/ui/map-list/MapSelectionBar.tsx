import { useTranslation } from 'react-i18next';

import { useBackup } from '@features/export-map/model/useBackup';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import type { ListOverlay } from './types';
import type { MapSelection } from './useMapSelection';

const ACTION_STYLE = {
  showsLabel: true,
  flexGrow: 1,
  minHeight: 52,
  paddingHorizontal: 10,
};

type Props = {
  selection: MapSelection;
  onOpenOverlay: (overlay: ListOverlay) => void;
};

export function MapSelectionBar({ selection, onOpenOverlay }: Props) {
  const { t } = useTranslation(['library', 'common']);
  const isWide = useIsWideLayout();
  const { summaries, isAllSelected } = selection;
  const { backUpMaps, isBackingUp, progress } = useBackup(summaries);
  const readableSummaries = summaries.filter(
    ({ isUnreadable }) => !isUnreadable,
  );

  return (
    <Panel
      role="group"
      aria-label={t('selection.title')}
      alignSelf="center"
      width="100%"
      maxWidth={isWide ? 620 : 420}
      padding={6}
    >
      <XStack flexWrap="wrap">
        <XStack flexGrow={1} flexBasis={isWide ? 0 : '100%'} gap={4}>
          <IconButton
            icon="x"
            label={t('common:done')}
            onPress={selection.endSelection}
          />
          <Text role="status" variant="label" flex={1}>
            {t('selection.count', { mapCount: summaries.length })}
          </Text>
          <Button
            variant="ghost"
            label={t(isAllSelected ? 'selection.none' : 'selection.all')}
            onPress={selection.toggleAll}
          />
        </XStack>
        <XStack flexGrow={isWide ? 0 : 1}>
          <IconButton
            {...ACTION_STYLE}
            icon="book"
            label={t('notebooks.move')}
            isDisabled={readableSummaries.length === 0}
            onPress={() =>
              onOpenOverlay({ kind: 'move', summaries: readableSummaries })
            }
          />
          <IconButton
            {...ACTION_STYLE}
            icon="archive"
            label={t('selection.backUp')}
            isDisabled={summaries.length === 0}
            isRepeatable={false}
            onPress={backUpMaps}
          />
          <IconButton
            {...ACTION_STYLE}
            icon="trash-2"
            color="$danger"
            label={t('common:delete')}
            isDisabled={summaries.length === 0}
            onPress={() => onOpenOverlay({ kind: 'delete', summaries })}
          />
        </XStack>
      </XStack>
      {isBackingUp && (
        <ProgressBar label={t('selection.backUp')} progress={progress} />
      )}
    </Panel>
  );
}
