import type { NodeRecord, RecordMetadata } from '@abstract/records/types';

export const DEFAULT_NODE_FIELDS: Omit<
  NodeRecord,
  keyof RecordMetadata | 'mapId'
> = {
  parentId: null,
  order: 0,
  text: '',
  markerColor: null,
  side: null,
  collapsed: false,
  offsetX: 0,
  offsetY: 0,
};
