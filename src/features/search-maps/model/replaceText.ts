import {
  combineCommands,
  mergeCommands,
} from '@entities/map/model/commands/combineCommands';
import { setNodeDetails } from '@entities/map/model/commands/contentCommands';
import { selectDocument } from '@entities/map/model/documentSlice';
import { getEditableText, TEXT_FIELDS } from '@entities/map/model/editableText';
import {
  type CommandResult,
  executeCommand,
} from '@entities/map/model/executeCommand';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

import { replaceOccurrences } from '../lib/replaceOccurrences';
import type { TextReference } from '../lib/searchEntries';

/** Replaces `query` in all of `elements`, or in none when a text gets too long. */
export function replaceText(
  elements: TextReference[],
  query: string,
  replacement: string,
): AppThunk<CommandResult> {
  return (dispatch, getState) => {
    const document = selectDocument(getState());
    const replaceIn = (text?: string | null) =>
      replaceOccurrences(text ?? '', query, replacement);
    const labelCommands = elements
      .filter(({ field }) => !field)
      .map(element =>
        TEXT_FIELDS[element.kind].createCommand(
          element.id,
          replaceIn(getEditableText(document, element)),
        ),
      );
    const detailsCommands = elements
      .filter(({ field }) => field === 'details')
      .map(({ id }) =>
        setNodeDetails(id, replaceIn(document?.nodes.get(id)?.details)),
      );
    return dispatch(
      executeCommand(
        combineCommands(
          mergeCommands(labelCommands),
          mergeCommands(detailsCommands),
        ),
      ),
    );
  };
}

/** Most of the replaced texts are out of view, so a toast counts them. */
export function replaceAllText(
  elements: TextReference[],
  query: string,
  replacement: string,
): AppThunk {
  return dispatch => {
    if (dispatch(replaceText(elements, query, replacement)).isApplied) {
      showToast({
        message: i18n.t('search:replacedCount', { count: elements.length }),
      });
    }
  };
}
