import { useTranslation } from 'react-i18next';

import {
  editorActions,
  selectIsStudying,
} from '@entities/editor/model/editorSlice';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { MenuButton } from '@shared/ui/MenuButton';

import { useMapMenuItems } from './useMapMenuItems';

const SHEET_BUTTONS = [
  { kind: 'style', icon: 'sliders' },
  { kind: 'export', icon: 'share' },
] as const;

export function MapActions() {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const isStudying = useAppSelector(selectIsStudying);
  const menuItems = useMapMenuItems();

  return (
    <>
      {isWide && (
        <IconButton
          icon="search"
          label={t('menu.find')}
          isDisabled={isStudying}
          onPress={() => dispatch(editorActions.setFindOpen(true))}
        />
      )}
      {SHEET_BUTTONS.map(({ kind, icon }) => {
        const buttonProps = {
          icon,
          label: t(`menu.${kind}`),
          isDisabled: isStudying && kind === 'style',
          onPress: () => dispatch(editorActions.openDialog({ kind })),
        };
        return isWide ? (
          <Button key={kind} variant="ghost" {...buttonProps} />
        ) : (
          <IconButton key={kind} {...buttonProps} />
        );
      })}
      <MenuButton label={t('common:more')} items={menuItems} />
    </>
  );
}
