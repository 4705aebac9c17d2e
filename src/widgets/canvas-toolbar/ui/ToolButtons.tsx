import { useTranslation } from 'react-i18next';

import { editorActions, selectTool } from '@entities/editor/model/editorSlice';
import type { EditorTool } from '@entities/editor/model/types';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { IconName } from '@shared/ui/Icon';

import { ToolbarButton } from './ToolbarButton';

const TOOLS = [
  { icon: 'droplet', tool: { kind: 'marker' } },
  { icon: 'smile', tool: { kind: 'sticker', stickerId: null } },
  { icon: 'file', tool: { kind: 'note' } },
  { icon: 'edit-3', tool: { kind: 'stroke' } },
  { icon: 'corner-up-right', tool: { kind: 'relation', fromNodeId: null } },
] as const satisfies { icon: IconName; tool: EditorTool }[];

export function ToolButtons() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const activeKind = useAppSelector(state => selectTool(state).kind);

  return TOOLS.map(({ icon, tool }) => (
    <ToolbarButton
      key={tool.kind}
      icon={icon}
      label={t(`tools.${tool.kind}`)}
      isSelected={tool.kind === activeKind}
      onPress={() =>
        dispatch(
          tool.kind === activeKind
            ? editorActions.resetTool()
            : editorActions.setTool(tool),
        )
      }
    />
  ));
}
