import { MAX_RELATION_LABEL_LENGTH } from '@abstract/records/limits';
import type { RecordChange, RelationRecord } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { validateText } from './limitChecks';
import {
  createDeletion,
  createInsert,
  createUpdate,
  getLiveNode,
  getLiveRecord,
} from './recordChanges';
import { CommandError, type CommandContext, type MapCommand } from './types';

type NewRelation = Pick<
  RelationRecord,
  'id' | 'fromNodeId' | 'toNodeId' | 'label'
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

export function addRelation(relation: NewRelation): MapCommand {
  return context => {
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
        record => record.fromNodeId === from.id && record.toNodeId === to.id,
      )
    ) {
      throw new CommandError(
        'duplicateRelation',
        `${description} already have a relation`,
      );
    }
    return [createRelationInsert(context, relation)];
  };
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

export function deleteRelation(relationId: string): MapCommand {
  return context =>
    createDeletion(
      context,
      'relations',
      getLiveRecord(context, 'relations', relationId),
    );
}
