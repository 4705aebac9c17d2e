import type { ElementReference } from '@abstract/records/tree';
import type { AppThunk } from '@shared/lib/store/types';

import { combineCommands } from './commands/combineCommands';
import { updateNode } from './commands/nodeCommands';
import { selectDocument } from './documentSlice';
import { TEXT_FIELDS } from './editableText';
import { executeCommand } from './executeCommand';

/** Includes the full-width forms of a Japanese keyboard. */
const TASK_PREFIX_PATTERN = /^[[［](?:[ \u3000]?|([xｘ]))[\]］][ \u3000]/i;

/**
 * Stores the content of a text input. A newly typed `[] `, `[ ] ` or `[x] `
 * becomes the node's checkbox. Returns the stored text, or `null` on rejection.
 */
export function typeElementText(
  { kind, id }: ElementReference,
  inputText: string,
  historyKey?: string,
): AppThunk<string | null> {
  return (dispatch, getState) => {
    const node = selectDocument(getState())?.nodes.get(id);
    const match =
      node && !TASK_PREFIX_PATTERN.test(node.text)
        ? TASK_PREFIX_PATTERN.exec(inputText)
        : null;
    const text = inputText.slice(match?.[0].length);
    const command = combineCommands(
      TEXT_FIELDS[kind].createCommand(id, text),
      ...(match
        ? [updateNode(id, { taskState: match[1] ? 'done' : 'open' })]
        : []),
    );
    return dispatch(executeCommand(command, historyKey)).isApplied
      ? text
      : null;
  };
}
