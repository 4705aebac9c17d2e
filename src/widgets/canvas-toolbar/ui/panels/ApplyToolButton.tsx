import { useTranslation } from 'react-i18next';

import { selectPrimaryElement } from '@entities/editor/model/selectionSelectors';
import { decorateSelectedNode } from '@features/decorate-node/model/decorateSelectedNode';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';

export function ApplyToolButton() {
  const { t } = useTranslation('canvas');
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const selection = useAppSelector(selectPrimaryElement);

  if (selection?.kind !== 'node') {
    return null;
  }
  const buttonProps = {
    icon: 'crosshair',
    label: t('tools.applyToSelection'),
    onPress: () => dispatch(decorateSelectedNode()),
  } as const;
  return isWide ? (
    <Button variant="ghost" {...buttonProps} />
  ) : (
    <IconButton {...buttonProps} />
  );
}
