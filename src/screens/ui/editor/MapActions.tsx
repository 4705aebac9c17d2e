import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAction } from '@entities/editor/model/actions/useAction';
import { editorActions } from '@entities/editor/model/editorSlice';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { MenuTrigger } from '@shared/ui/MenuTrigger';

/** A narrower bar needs the width for the title. Find is also in the menu. */
const MIN_WIDTH_WITH_FIND = 375;

export function MapActions() {
  const { t } = useTranslation('common');
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const { width } = useWindowDimensions();
  const findProps = useAction('openFind');
  const sheetButtons = [useAction('openStyle'), useAction('openExport')];

  return (
    <>
      {width >= MIN_WIDTH_WITH_FIND && <IconButton {...findProps} />}
      {sheetButtons.map(buttonProps =>
        isWide ? (
          <Button key={buttonProps.icon} variant="ghost" {...buttonProps} />
        ) : (
          <IconButton key={buttonProps.icon} {...buttonProps} />
        ),
      )}
      <MenuTrigger
        label={t('more')}
        onOpen={anchor =>
          dispatch(
            editorActions.openDialog({ kind: 'menu', menuId: 'map', anchor }),
          )
        }
      />
    </>
  );
}
