import { MenuRow } from './MenuRow';
import { MenuTile } from './MenuTile';
import type { MenuItem } from './menuTypes';
import { XStack } from './Stacks';

const MIN_TILE_COUNT = 3;
const MAX_COLUMN_COUNT = 5;

type Props = { items: MenuItem[]; onSelect: (item: MenuItem) => void };

/** The items between two separators. Too few tiles to fill a row become rows. */
export function MenuSection({ items, onSelect }: Props) {
  if (items.length < MIN_TILE_COUNT || !items.every(({ isTile }) => isTile)) {
    return items.map(item => (
      <MenuRow key={item.label} item={item} onPress={() => onSelect(item)} />
    ));
  }
  const rowCount = Math.ceil(items.length / MAX_COLUMN_COUNT);

  return (
    <XStack flexWrap="wrap" alignItems="stretch">
      {items.map(item => (
        <MenuTile
          key={item.label}
          item={item}
          columnCount={Math.ceil(items.length / rowCount)}
          onPress={() => onSelect(item)}
        />
      ))}
    </XStack>
  );
}
