import {
  getDefaultValues,
  omitDefaultValues,
  pickCopiedValues,
} from '@abstract/records/fields/fieldValues';
import { MAP_STYLE_FIELDS } from '@abstract/records/fields/mapFields';
import { NODE_FIELDS } from '@abstract/records/fields/nodeFields';
import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { OutlineNode, OutlineRelation } from '@abstract/records/outline';
import type { MapDocument, MapStyle } from '@abstract/records/types';

import { DEFAULT_NODE_FIELDS } from '../../lib/defaultNodeFields';
import {
  applyRecordEntries,
  assembleDocument,
  getChangeEntry,
} from '../../lib/mapDocument';
import { createDecorationInsert } from './decorationCommands';
import { insertOutline } from './insertNodes';
import { validateText } from './limitChecks';
import { formatTimestamp } from './recordChanges';
import type { WriteContext } from './types';

export type DocumentContent = {
  root?: OutlineNode;
  relations?: OutlineRelation[];
  style?: Partial<MapStyle>;
};

/** Builds the records of a new map. Throws `CommandError` past a limit. */
export function createDocument(
  writeContext: WriteContext,
  {
    root = { text: '', children: [] },
    relations = [],
    style,
  }: DocumentContent = {},
): MapDocument {
  const mapId = writeContext.createId();
  const rootId = writeContext.createId();
  const text = validateText(root.text, MAX_NODE_TEXT_LENGTH);
  const metadata = {
    updatedAt: formatTimestamp(writeContext.time),
    updatedBy: writeContext.deviceId,
    deletedAt: null,
  };
  const document = assembleDocument(
    omitDefaultValues({
      id: mapId,
      title: text,
      ...getDefaultValues(MAP_STYLE_FIELDS),
      // The field's default applies to a stored map that lacks it.
      branchStyle: 'marker',
      ...style,
      createdAt: metadata.updatedAt,
      rev: 1,
      purgeRequestedAt: null,
      ...metadata,
    }),
    [
      {
        collection: 'nodes',
        record: omitDefaultValues({
          ...pickCopiedValues(NODE_FIELDS, root),
          // The root is never coloured or collapsed.
          ...DEFAULT_NODE_FIELDS,
          id: rootId,
          mapId,
          text,
          ...metadata,
        }),
      },
    ],
  );
  const context = { ...writeContext, document };
  const changes = [
    ...insertOutline({
      parentId: rootId,
      parentKey: root.key,
      outline: { nodes: root.children, relations },
    })(context),
    ...(root.decorations ?? []).map(decoration =>
      createDecorationInsert(context, {
        ...decoration,
        id: context.createId(),
        nodeId: rootId,
      }),
    ),
  ];
  return applyRecordEntries(document, changes.map(getChangeEntry));
}
