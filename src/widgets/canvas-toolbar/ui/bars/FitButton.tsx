import { useAction } from '@entities/editor/model/actions/useAction';

import { CompactButton } from '../CompactButton';

export function FitButton() {
  return (
    <CompactButton
      {...useAction('fit')}
      alignSelf="flex-end"
      backgroundColor="$surface"
      hoverStyle={{ backgroundColor: '$surfaceMuted' }}
      pressStyle={{ backgroundColor: '$surfaceMuted' }}
      borderColor="$border"
      borderWidth={1}
      borderRadius={14}
      boxShadow="0 2px 6px $shadow"
    />
  );
}
