import { useState } from 'react';

import type { IconName } from './Icon';
import { Menu } from './Menu';
import { MenuTrigger } from './MenuTrigger';
import type { MenuAnchor, MenuItem } from './menuTypes';

type Props = { label: string; items: MenuItem[]; icon?: IconName };

export function MenuButton({ label, items, icon }: Props) {
  const [anchor, setAnchor] = useState<MenuAnchor | null>(null);

  return (
    <>
      <MenuTrigger label={label} icon={icon} onOpen={setAnchor} />
      <Menu
        anchor={anchor}
        label={label}
        items={items}
        onClose={() => setAnchor(null)}
      />
    </>
  );
}
