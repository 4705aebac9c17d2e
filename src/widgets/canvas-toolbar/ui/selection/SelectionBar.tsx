import { useTranslation } from 'react-i18next';

import { selectTool } from '@entities/editor/model/editorSlice';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Text } from '@shared/ui/Text';

import { useSelectionActionIds } from '../../model/useSelectionActionIds';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { SelectionButtons } from './SelectionButtons';

/** Positioned above the toolbar, where it covers no neighbour of the selection. */
export function SelectionBar() {
  const { t } = useTranslation('canvas');
  const actionIds = useSelectionActionIds([
    'toggleCollapse',
    'copy',
    'cut',
    'paste',
    'delete',
  ]);
  const count = useAppSelector(state =>
    selectTool(state).kind === 'select'
      ? selectSelection(state).elements.length
      : 0,
  );
  const heading = count > 1 && (
    <Text
      role="status"
      fontSize={14}
      fontWeight="700"
      color="$onCallout"
      paddingHorizontal={12}
    >
      {t('selection.count', { count })}
    </Text>
  );

  return (
    count > 0 && (
      <DoubleTapGuard>
        <SelectionButtons actionIds={actionIds} heading={heading} />
      </DoubleTapGuard>
    )
  );
}
