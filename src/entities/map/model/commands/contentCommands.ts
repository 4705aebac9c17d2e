import { areValuesEqual } from '@abstract/records/fields/fieldValues';
import { MAX_DETAILS_LENGTH } from '@abstract/records/limits';
import type { OutlineNode } from '@abstract/records/outline';
import type { NodeRecord } from '@abstract/records/types';
import { normalizeText } from '@shared/lib/text/normalizeText';

import { listOptionalValues } from '../../lib/listOptionalValues';
import { combineCommands } from './combineCommands';
import { setNodeText, updateNode } from './nodeCommands';
import { getLiveRecord } from './recordChanges';
import { CommandError, type MapCommand } from './types';

/** Two joined nodes can differ in these fields without a loss of content. */
const JOINABLE_FIELDS = ['details', 'linkUrl', 'taskState', 'textStyles'];

export function setNodeDetails(nodeId: string, inputText: string): MapCommand {
  return context => {
    const details = normalizeText(inputText);
    if (details.length > MAX_DETAILS_LENGTH) {
      throw new CommandError(
        'detailsLengthLimit',
        `details length ${details.length} exceeds MAX_DETAILS_LENGTH ${MAX_DETAILS_LENGTH}`,
      );
    }
    return updateNode(nodeId, { details })(context);
  };
}

export function appendNodeDetails(
  nodeId: string,
  paragraphs: (string | undefined)[],
): MapCommand {
  return context => {
    const { details } = getLiveRecord(context, 'nodes', nodeId);
    const text = [details, ...paragraphs].filter(Boolean).join('\n\n');
    return setNodeDetails(nodeId, text)(context);
  };
}

/**
 * Appends the text and details of `source` to the node, and adopts the optional
 * fields that the node lacks. A second URL is kept in the details.
 */
export function appendNodeContent(
  nodeId: string,
  source: NodeRecord | OutlineNode,
): MapCommand {
  return context => {
    const record = getLiveRecord(context, 'nodes', nodeId);
    const ownValues = Object.fromEntries(listOptionalValues(record));
    const values = listOptionalValues(source);
    for (const [name, value] of values) {
      if (
        !JOINABLE_FIELDS.includes(name) &&
        !areValuesEqual(ownValues[name] ?? value, value)
      ) {
        throw new CommandError(
          'contentConflict',
          `nodeId ${nodeId} already has another value of ${name}`,
        );
      }
    }
    const { text, details, linkUrl = source.linkUrl } = record;
    return combineCommands(
      updateNode(nodeId, {
        ...Object.fromEntries(values),
        ...ownValues,
        details,
      }),
      appendNodeDetails(nodeId, [
        source.details === details ? undefined : source.details,
        source.linkUrl === linkUrl ? undefined : source.linkUrl,
      ]),
      setNodeText(nodeId, text + source.text),
    )(context);
  };
}
