import { memo } from 'react';

import { useAction } from '@entities/editor/model/actions/useAction';
import { Icon } from '@shared/ui/Icon';
import { Touchable } from '@shared/ui/Touchable';

import { useHasSingleRow } from '../../model/useHasSingleRow';
import { Caption } from '../Caption';

export const AddButton = memo(function AddButton() {
  const { icon, label, onPress } = useAction('add');

  return (
    <Touchable
      aria-label={label}
      isRepeatable
      onPress={onPress}
      alignItems="center"
      justifyContent="center"
      gap={2}
      minWidth={useHasSingleRow() ? 68 : 50}
      height={52}
      marginHorizontal={3}
      borderRadius={14}
      backgroundColor="$primary"
      hoverStyle={{ backgroundColor: '$primary', opacity: 0.92 }}
      pressStyle={{ backgroundColor: '$primary', opacity: 0.78 }}
    >
      <Icon name={icon} size={24} color="$onPrimary" />
      <Caption color="$onPrimary" fontSize={12} fontWeight="700">
        {label}
      </Caption>
    </Touchable>
  );
});
