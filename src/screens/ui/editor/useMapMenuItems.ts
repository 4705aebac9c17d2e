import { useTranslation } from 'react-i18next';

import {
  editorActions,
  selectIsOutlineOpen,
  selectIsStudying,
} from '@entities/editor/model/editorSlice';
import type { ViewportRequest } from '@entities/editor/model/types';
import { resetNodeOffsets } from '@entities/map/model/commands/moveCommands';
import { executeCommand } from '@entities/map/model/executeCommand';
import { collapseMapToDepth } from '@features/edit-node/model/collapseThunks';
import { startStudy } from '@features/study-map/model/studyThunks';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { MenuItem } from '@shared/ui/menuTypes';

import { useHasZoomControls } from './useHasZoomControls';

export function useMapMenuItems(): MenuItem[] {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const hasZoomControls = useHasZoomControls();
  const isEditable = !useAppSelector(selectIsStudying);
  const isCanvasShown = !useAppSelector(selectIsOutlineOpen);
  const hasFitItem = isCanvasShown && (!hasZoomControls || !isEditable);
  const hasZoomItems = hasFitItem && hasHardwareKeyboard();
  const requestViewport = (request: ViewportRequest) =>
    dispatch(editorActions.requestViewport(request));

  const groups: (MenuItem | false)[][] = [
    [
      isEditable &&
        !isWide && {
          icon: 'search',
          label: t('menu.find'),
          onSelect: () => dispatch(editorActions.setFindOpen(true)),
        },
      hasFitItem && {
        icon: 'maximize',
        label: t('zoom.fit'),
        onSelect: () => requestViewport({ kind: 'fit' }),
      },
      hasZoomItems && {
        icon: 'zoom-in',
        label: t('zoom.in'),
        onSelect: () => requestViewport({ kind: 'zoom', direction: 1 }),
      },
      hasZoomItems && {
        icon: 'zoom-out',
        label: t('zoom.out'),
        onSelect: () => requestViewport({ kind: 'zoom', direction: -1 }),
      },
    ],
    [
      isEditable &&
        isCanvasShown && {
          icon: 'git-merge',
          label: t('menu.resetOffsets'),
          onSelect: () => dispatch(executeCommand(resetNodeOffsets())),
        },
      isEditable && {
        icon: 'minus-circle',
        label: t('menu.collapseDepth'),
        onSelect: () =>
          dispatch(editorActions.openDialog({ kind: 'collapseDepth' })),
      },
      isEditable && {
        icon: 'plus-circle',
        label: t('menu.expandAll'),
        onSelect: () => dispatch(collapseMapToDepth(Infinity)),
      },
    ],
    [
      isEditable && {
        icon: 'eye-off',
        label: t('study.title'),
        onSelect: () => dispatch(startStudy()),
      },
      hasHardwareKeyboard() && {
        icon: 'command',
        label: t('shortcuts.title'),
        onSelect: () =>
          dispatch(editorActions.openDialog({ kind: 'shortcuts' })),
      },
    ],
  ];

  return groups
    .map(group => group.filter(item => item !== false))
    .filter(group => group.length > 0)
    .flatMap((group, groupIndex) =>
      group.map((item, index) => ({
        ...item,
        hasSeparator: groupIndex > 0 && index === 0,
      })),
    );
}
