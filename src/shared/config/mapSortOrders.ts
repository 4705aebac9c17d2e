export const MAP_SORT_ORDERS = ['updated', 'created', 'title'] as const;

export type MapSortOrder = (typeof MAP_SORT_ORDERS)[number];
