import { useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { createArrowFocusProps } from '@shared/lib/keyboard/createArrowFocusProps';

import { computeMenuPosition } from './computeMenuPosition';
import { MenuRow } from './MenuRow';
import type { MenuAnchor, MenuItem } from './menuTypes';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { YStack } from './Stacks';

const MENU_WIDTH = 248;
const MENU_PADDING = 6;
const WINDOW_MARGIN = 8;
/** iOS cannot present a view controller while it dismisses another. */
const SELECT_DELAY_MS = Platform.OS === 'ios' ? 100 : 0;

type Props = {
  /** `null` closes the menu. */
  anchor: MenuAnchor | null;
  label: string;
  items: MenuItem[];
  onClose: () => void;
};

export function Menu({ anchor, label, items, onClose }: Props) {
  const windowSize = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);

  if (!anchor) {
    return null;
  }

  const bounds = {
    left: safeArea.left + WINDOW_MARGIN,
    top: safeArea.top + WINDOW_MARGIN,
    right: windowSize.width - safeArea.right - WINDOW_MARGIN,
    bottom: windowSize.height - safeArea.bottom - WINDOW_MARGIN,
  };
  const height =
    measuredHeight || items.length * TOUCH_TARGET_SIZE + 2 * MENU_PADDING;

  const selectItem = (item: MenuItem) => {
    onClose();
    setTimeout(() => item.onSelect(), SELECT_DELAY_MS);
  };

  return (
    <Overlay isOpen label={label} isDimmed={false} onClose={onClose}>
      <Panel
        position="absolute"
        {...computeMenuPosition(anchor, { width: MENU_WIDTH, height }, bounds)}
        width={MENU_WIDTH}
        maxHeight={bounds.bottom - bounds.top}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, contentHeight) =>
            setMeasuredHeight(contentHeight)
          }
        >
          <YStack
            role="menu"
            aria-label={label}
            padding={MENU_PADDING}
            {...createArrowFocusProps('menuitem')}
          >
            {items.map(item => (
              <MenuRow
                key={item.label}
                item={item}
                onPress={() => selectItem(item)}
              />
            ))}
          </YStack>
        </ScrollView>
      </Panel>
    </Overlay>
  );
}
