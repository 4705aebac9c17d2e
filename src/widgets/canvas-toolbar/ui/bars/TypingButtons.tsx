import { useAction } from '@entities/editor/model/actions/useAction';
import { Button } from '@shared/ui/Button';

import { ActionButton } from './ActionButton';

type Props = { isNode: boolean };

export function TypingButtons({ isNode }: Props) {
  const { label, onPress } = useAction('finishText');

  return (
    <>
      {isNode && <ActionButton id="addAfterParent" />}
      {isNode && <ActionButton id="addDeeper" />}
      <Button
        label={label}
        variant={isNode ? 'secondary' : 'primary'}
        flexGrow={isNode ? 1 : 20}
        height={52}
        marginHorizontal={3}
        borderRadius={14}
        onPress={onPress}
      />
    </>
  );
}
