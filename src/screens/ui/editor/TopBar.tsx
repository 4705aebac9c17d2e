import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { Panel } from '@shared/ui/Panel';

import { MapActions } from './MapActions';
import { MapTitle } from './MapTitle';

const PANEL_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  padding: 2,
} as const;

export const TopBar = memo(function TopBar() {
  const { t } = useTranslation('canvas');
  const groupProps = { role: 'group', 'aria-label': t('topBar') } as const;

  return useIsWideLayout() ? (
    <View {...groupProps} style={styles.row}>
      <Panel {...PANEL_STYLE} flexShrink={1} maxWidth={520} paddingRight={14}>
        <MapTitle />
      </Panel>
      <Panel {...PANEL_STYLE}>
        <MapActions />
      </Panel>
    </View>
  ) : (
    <Panel {...PANEL_STYLE} {...groupProps} width="100%">
      <MapTitle />
      <MapActions />
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 16,
    pointerEvents: 'box-none',
  },
});
