import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ButtonActionId } from '@entities/editor/model/actions/types';
import { useAction } from '@entities/editor/model/actions/useAction';
import { editorActions } from '@entities/editor/model/editorSlice';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { XStack } from '@shared/ui/Stacks';

import { CompactButton } from '../CompactButton';

const BUTTON_STYLE = {
  color: '$onCallout',
  minWidth: 48,
  borderRadius: 11,
  outlineOffset: -2,
  hoverStyle: { backgroundColor: '$calloutPressed' },
  pressStyle: { backgroundColor: '$calloutPressed' },
  focusVisibleStyle: { outlineColor: '$onCallout' },
} as const;

function SelectionButton({ id }: { id: ButtonActionId }) {
  return <CompactButton {...useAction(id)} {...BUTTON_STYLE} />;
}

type Props = { actionIds: ButtonActionId[]; heading?: ReactNode };

/** Buttons for `actionIds`, then More, which opens the selection's whole menu. */
export function SelectionButtons({ actionIds, heading }: Props) {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const moreRef = useRef<View>(null);
  const openMenu = () =>
    moreRef.current?.measureInWindow((x, y, width, height) =>
      dispatch(
        editorActions.openDialog({
          kind: 'menu',
          menuId: 'selection',
          anchor: { x, y, width, height },
        }),
      ),
    );

  return (
    <XStack
      role="group"
      aria-label={t('selection.menu')}
      padding={4}
      borderRadius={15}
      backgroundColor="$callout"
      boxShadow="0 2px 6px $shadow"
    >
      {heading}
      {actionIds.map(id => (
        <SelectionButton key={id} id={id} />
      ))}
      <View ref={moreRef} collapsable={false}>
        <CompactButton
          {...BUTTON_STYLE}
          icon="more-horizontal"
          label={t('common:more')}
          aria-haspopup="menu"
          onPress={openMenu}
        />
      </View>
    </XStack>
  );
}
