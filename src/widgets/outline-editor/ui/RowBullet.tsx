import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MarkerColor, NodeRecord } from '@abstract/records/types';
import { toggleNodeCollapse } from '@features/edit-node/model/collapseThunks';
import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { Box } from '@shared/ui/Stacks';
import { Touchable } from '@shared/ui/Touchable';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;
const FRAME = { ...CENTERED, width: MIN_ROW_HEIGHT, height: MIN_ROW_HEIGHT };

type Props = {
  record: NodeRecord;
  markerColor: MarkerColor | null;
  hasChildren: boolean;
};

export const RowBullet = memo(function RowBullet({
  record: { id, text, collapsed },
  markerColor,
  hasChildren,
}: Props) {
  const { t } = useTranslation('outline');
  const dispatch = useAppDispatch();
  const diameter = hasChildren ? 22 : 10;
  const bullet = (
    <Box
      {...CENTERED}
      width={diameter}
      height={diameter}
      borderRadius="$round"
      style={{ backgroundColor: MARKER_COLOR_VALUES[markerColor ?? 'gray'] }}
    >
      {hasChildren && (
        <Icon
          name={collapsed ? 'chevron-right' : 'chevron-down'}
          size={16}
          color="$onHighlight"
        />
      )}
    </Box>
  );

  return hasChildren ? (
    <Touchable
      {...FRAME}
      keepsFocus
      aria-label={t(collapsed ? 'expand' : 'collapse', { text })}
      aria-expanded={!collapsed}
      onPress={() => dispatch(toggleNodeCollapse(id))}
    >
      {bullet}
    </Touchable>
  ) : (
    <Box {...FRAME}>{bullet}</Box>
  );
});
