import { useTranslation } from 'react-i18next';

import { NOTE_COLORS } from '@abstract/records/constants';
import {
  selectSelectedNote,
  setNoteColor,
} from '@features/decorate-node/model/placementThunks';
import { NOTE_COLOR_VALUES } from '@shared/config/mapColors';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { XStack } from '@shared/ui/Stacks';

import { useSelectionActions } from '../model/useSelectionActions';
import { ColorPicker } from './ColorPicker';

/** Sits above the toolbar, where it covers no neighbour of the selection. */
export function SelectionBar() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const actions = useSelectionActions();
  const note = useAppSelector(selectSelectedNote);

  return (
    <Panel
      role="group"
      aria-label={t('selection.menu')}
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="center"
      maxWidth="100%"
      padding={2}
    >
      {note && (
        <ColorPicker
          colors={NOTE_COLORS}
          colorValues={NOTE_COLOR_VALUES}
          value={note.color}
          onChange={color => dispatch(setNoteColor(note.id, color))}
        />
      )}
      <XStack maxWidth="100%">
        {actions.map(
          ({ icon, label, isDisabled, isDestructive, onSelect }, index) => (
            <IconButton
              key={index}
              showsLabel
              icon={icon}
              label={label}
              color={isDestructive ? '$danger' : '$text'}
              isDisabled={isDisabled}
              width={note ? 50 : 56}
              flexShrink={1}
              onPress={onSelect}
            />
          ),
        )}
      </XStack>
    </Panel>
  );
}
