import type { MapSummary } from '@entities/map/api/types';
import type { Notebook } from '@entities/map/lib/notebooks';
import type { MenuAnchor } from '@shared/ui/menuTypes';

export type ListOverlay =
  | { kind: 'mapMenu'; mapId: string; anchor: MenuAnchor }
  | { kind: 'notebookMenu'; notebook: Notebook; anchor: MenuAnchor }
  | { kind: 'sortMenu'; anchor: MenuAnchor }
  | { kind: 'move' | 'delete'; summaries: readonly MapSummary[] }
  | { kind: 'templates' };
