import { useTranslation } from 'react-i18next';

import { Menu } from '@shared/ui/Menu';
import type { MenuAnchor } from '@shared/ui/menuTypes';

import { useSelectionActions } from '../model/useSelectionActions';

type Props = { anchor: MenuAnchor; onClose: () => void };

export function SelectionMenu(menuProps: Props) {
  const { t } = useTranslation('canvas');
  const items = useSelectionActions();

  return <Menu label={t('selection.menu')} items={items} {...menuProps} />;
}
