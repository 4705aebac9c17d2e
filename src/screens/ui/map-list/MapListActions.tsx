import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportButton } from '@features/import-map/ui/ImportButton';
import { NewMapButton } from '@features/manage-map/ui/NewMapButton';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { IconButton } from '@shared/ui/IconButton';
import { Box } from '@shared/ui/Stacks';

type Props = { onOpenMap: (mapId: string) => void };

export const MapListActions = memo(function MapListActions({
  onOpenMap,
}: Props) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isWide = useIsWideLayout();

  return (
    <>
      <ImportButton onOpenMap={onOpenMap} />
      <IconButton
        icon="trash-2"
        label={t('screens.DeletedMaps')}
        onPress={() => navigation.navigate('DeletedMaps')}
      />
      <IconButton
        icon="settings"
        label={t('screens.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isWide && (
        <Box marginLeft={12}>
          <NewMapButton />
        </Box>
      )}
    </>
  );
});
