import { Fragment, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOUCH_TARGET_SIZE } from '@shared/config/theme/metrics';
import { createArrowFocusProps } from '@shared/lib/keyboard/createArrowFocusProps';

import { computeMenuPosition } from './computeMenuPosition';
import { Divider } from './Divider';
import { MenuSection } from './MenuSection';
import type { MenuAnchor, MenuItem } from './menuTypes';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { YStack } from './Stacks';

const LIST_MENU_WIDTH = 248;
const TILE_MENU_WIDTH = 304;
/** Fits a shortcut such as Ctrl+Shift+Enter under each tile. */
const HINTED_TILE_MENU_WIDTH = 400;
const MAX_MENU_HEIGHT = 640;
const MENU_PADDING = 6;
const WINDOW_MARGIN = 8;

type Props = {
  /** `null` closes the menu. */
  anchor: MenuAnchor | null;
  label: string;
  items: MenuItem[];
  onClose: () => void;
};

function splitSections(items: MenuItem[]): MenuItem[][] {
  const startIndexes = items.flatMap(({ hasSeparator }, index) =>
    hasSeparator || index === 0 ? index : [],
  );
  return startIndexes.map((startIndex, index) =>
    items.slice(startIndex, startIndexes[index + 1]),
  );
}

function getMenuWidth(items: MenuItem[]): number {
  const tiles = items.filter(({ isTile }) => isTile);
  if (tiles.some(({ hint }) => hint)) {
    return HINTED_TILE_MENU_WIDTH;
  }
  return tiles.length > 0 ? TILE_MENU_WIDTH : LIST_MENU_WIDTH;
}

/** Three tiles are about as high as one row. */
function estimateHeight(items: MenuItem[]): number {
  const rowCount = items.reduce(
    (sum, { isTile }) => sum + (isTile ? 1 / 3 : 1),
    0,
  );
  return rowCount * TOUCH_TARGET_SIZE + 2 * MENU_PADDING;
}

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
  const width = Math.min(getMenuWidth(items), bounds.right - bounds.left);
  const maxHeight = Math.min(MAX_MENU_HEIGHT, bounds.bottom - bounds.top);
  const height = Math.min(maxHeight, measuredHeight || estimateHeight(items));

  const firstItem = items.find(({ isDisabled }) => !isDisabled);
  const sections = splitSections(
    items.map(item => ({ ...item, hasInitialFocus: item === firstItem })),
  );

  const selectItem = (item: MenuItem) => {
    onClose();
    // Deferred until the closed menu has restored the focus.
    setTimeout(() => item.onSelect(), 0);
  };

  return (
    <Overlay isOpen label={label} isDimmed={false} onClose={onClose}>
      <Panel
        position="absolute"
        {...computeMenuPosition(anchor, { width, height }, bounds)}
        width={width}
        maxHeight={maxHeight}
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
            {sections.map((section, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider role="separator" margin={4} />}
                <MenuSection items={section} onSelect={selectItem} />
              </Fragment>
            ))}
          </YStack>
        </ScrollView>
      </Panel>
    </Overlay>
  );
}
