import {
  createUniqueNotebook,
  type Notebook,
} from '@entities/map/lib/notebooks';
import {
  selectNotebooks,
  selectOpenNotebook,
} from '@entities/map/model/notebookSelectors';
import type { RootState } from '@shared/lib/store/types';

import type { FileContent } from '../lib/parseImportFile';

/**
 * A workbook of several sheets becomes a notebook, the maps of a backup keep
 * their own, and any other map goes into the open one.
 */
export function selectFileNotebook(
  state: RootState,
  fileName: string,
  content: FileContent,
): Notebook | undefined {
  if (content.kind === 'outlines' && content.outlines.length > 1) {
    return createUniqueNotebook(
      selectNotebooks(state),
      fileName.replace(/\.\w+$/, ''),
    );
  }
  return content.kind === 'backup' ? undefined : selectOpenNotebook(state);
}
