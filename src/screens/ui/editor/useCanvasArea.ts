import { useCallback, useMemo, useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useKeyboardInset } from '@shared/lib/hooks/useKeyboardInset';
import type { SheetInset } from '@shared/ui/Sheet';
import { useToastClearance } from '@shared/ui/toastClearance';

const AREA_MARGIN = 10;
const MIN_AREA_SIZE = 60;

/** The measured sizes of the parts that cover the canvas. */
export type CanvasInsets = { top: number; bottom: number; sheet: SheetInset };

/** Returns the part of the window in which the map is not covered, and keeps toasts below the top bars. */
export function useCanvasArea() {
  // Unlike the window dimensions on the web, the frame ignores the soft keyboard.
  const frame = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const isWide = useIsWideLayout();
  // The first viewport is computed from estimates, before the bars are measured.
  const [insets, setInsets] = useState<CanvasInsets>({
    top: safeArea.top + (isWide ? 66 : 58),
    bottom: safeArea.bottom + (isWide ? 82 : 117),
    sheet: { right: 0, bottom: 0 },
  });
  const updateInsets = useCallback(
    (changedInsets: Partial<CanvasInsets>) =>
      setInsets(previousInsets => ({ ...previousInsets, ...changedInsets })),
    [],
  );

  useToastClearance(insets.top);

  const { sheet } = insets;
  const x = safeArea.left + AREA_MARGIN;
  const y = insets.top + AREA_MARGIN;
  const right = Math.max(safeArea.right, sheet.right) + AREA_MARGIN;
  const bottom =
    Math.max(insets.bottom + keyboardInset, sheet.bottom) + AREA_MARGIN;
  const width = Math.max(MIN_AREA_SIZE, frame.width - x - right);
  const height = Math.max(MIN_AREA_SIZE, frame.height - y - bottom);
  const area = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);

  return { area, isSheetOpen: sheet.right + sheet.bottom > 0, updateInsets };
}
