import {
  MAX_CONTROL_OFFSET,
  MAX_RELATION_LABEL_LENGTH,
} from '@abstract/records/limits';
import type {
  RecordChange,
  RelationEnd,
  RelationRecord,
} from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { validateText } from './limitChecks';
import {
  createInsert,
  createUpdate,
  getLiveNode,
  getLiveRecord,
} from './recordChanges';
import { CommandError, type CommandContext, type MapCommand } from './types';

type NewRelation = Omit<
  RelationRecord,
  'mapId' | 'updatedAt' | 'updatedBy' | 'deletedAt'
>;

export function createRelationInsert(
  context: CommandContext,
  { label = '', ...relation }: NewRelation,
): RecordChange {
  return createInsert(context, 'relations', {
    ...relation,
    label: validateText(label, MAX_RELATION_LABEL_LENGTH),
  });
}

function assertValidEnds(context: CommandContext, relation: NewRelation): void {
  const from = getLiveNode(context, relation.fromNodeId);
  const to = getLiveNode(context, relation.toNodeId);
  const description = `fromNodeId ${from.id} and toNodeId ${to.id}`;
  if (from === to) {
    throw new CommandError('relationToSelf', `${description} are equal`);
  }
  if (from.parent === to || to.parent === from) {
    throw new CommandError(
      'relationToParent',
      `${description} are parent and child`,
    );
  }
  if (
    getTree(context.document).relations.some(
      record =>
        record.id !== relation.id &&
        record.fromNodeId === from.id &&
        record.toNodeId === to.id,
    )
  ) {
    throw new CommandError(
      'duplicateRelation',
      `${description} already have a relation`,
    );
  }
}

export function addRelation(relation: NewRelation): MapCommand {
  return context => {
    assertValidEnds(context, relation);
    return [createRelationInsert(context, relation)];
  };
}

/** Moves one end to another node. The bend, which suited the old ends, is removed. */
export function reconnectRelation(
  relationId: string,
  end: RelationEnd,
  nodeId: string,
): MapCommand {
  return context => {
    const record = getLiveRecord(context, 'relations', relationId);
    const field = `${end}NodeId` as const;
    if (record[field] === nodeId) {
      return [];
    }
    assertValidEnds(context, { ...record, [field]: nodeId });
    return createUpdate(context, 'relations', record, {
      [field]: nodeId,
      controlOffsetX: undefined,
      controlOffsetY: undefined,
    });
  };
}

/** Without `offset`, the layout chooses the route again. */
export function setControlOffset(
  relationId: string,
  offset?: { x: number; y: number },
): MapCommand {
  const limitValue = (value: number) =>
    Math.max(
      -MAX_CONTROL_OFFSET,
      Math.min(MAX_CONTROL_OFFSET, Math.round(value)),
    );
  return context =>
    createUpdate(
      context,
      'relations',
      getLiveRecord(context, 'relations', relationId),
      {
        controlOffsetX: offset && limitValue(offset.x),
        controlOffsetY: offset && limitValue(offset.y),
      },
    );
}

export function setRelationLabel(
  relationId: string,
  label: string,
): MapCommand {
  return context =>
    createUpdate(
      context,
      'relations',
      getLiveRecord(context, 'relations', relationId),
      { label: validateText(label, MAX_RELATION_LABEL_LENGTH) },
    );
}
