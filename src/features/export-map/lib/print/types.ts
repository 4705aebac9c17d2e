import type { Rect, Size } from '@entities/scene/lib/geometry/types';
import type { Page } from '@entities/scene/lib/renderers/page/types';
import type { Drawable, Shape } from '@entities/scene/lib/shapes/types';
import type { PrintSettings } from '@entities/settings/model/settingsSlice';

export type PrintOptions = PrintSettings & {
  isWorksheet: boolean;
  hasHints: boolean;
};

type Link = { url: string; rect: Rect };

/** One rendition of a map: complete, or with the blanks of a worksheet. */
export type MapView = {
  listDrawables: (region: Rect) => Drawable[];
  listLinks: (region: Rect) => Link[];
};

/** Shows `region` of map space in `frame` of a page. */
export type Tile = {
  rowIndex: number;
  columnIndex: number;
  frame: Rect;
  region: Rect;
  /** Points per map pixel. */
  scale: number;
};

/** Page space is in points, from the top left corner. */
export type PrintPage = {
  size: Size;
  heading?: string;
  tile?: Tile & { view: MapView; drawables: Drawable[] };
  /** Returns the shapes in page space. */
  createShapes?: () => Shape[];
};

export type PrintDocument = {
  source: Page;
  /** A group is the tiles of one `MapView`, or one page of the appendix. */
  pageGroups: PrintPage[][];
  /** The size in points of the smallest text, if that is too small to read. */
  illegibleFontSize: number | null;
};
