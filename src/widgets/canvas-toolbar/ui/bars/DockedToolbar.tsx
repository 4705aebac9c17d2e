import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ElementReference } from '@abstract/records/tree';
import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';
import { Box } from '@shared/ui/Stacks';

import { FitButton } from './FitButton';
import { RedoTab } from './RedoTab';
import { ToolbarRow } from './ToolbarRow';

type Props = {
  typedKind: ElementReference['kind'] | undefined;
  panel: ReactNode;
};

/** The bar along the bottom edge of a phone, with what floats above it. */
export function DockedToolbar({ typedKind, panel }: Props) {
  const safeArea = useSafeAreaInsets();
  const hasSoftKeyboard = useKeyboardInset() > 0;

  return (
    <View style={styles.dock}>
      {!typedKind && (
        <View style={[styles.upperArea, !panel && styles.singleRow]}>
          <View style={styles.floatingControls}>
            <FitButton />
            {panel}
          </View>
          <RedoTab />
        </View>
      )}
      <Box
        backgroundColor="$surface"
        borderColor="$border"
        borderTopWidth={1}
        paddingBottom={hasSoftKeyboard ? 0 : safeArea.bottom}
      >
        <ToolbarRow typedKind={typedKind} />
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { width: '100%', pointerEvents: 'box-none' },
  upperArea: { zIndex: 1, pointerEvents: 'box-none' },
  singleRow: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  floatingControls: {
    gap: 8,
    padding: 8,
    paddingTop: 0,
    pointerEvents: 'box-none',
  },
});
