export {
  documentActions,
  selectDocument,
  selectFocusRootId,
  selectTree,
} from '../model/documentSlice';
export type { RejectionReason } from '../model/commands/types';
export { historyActions } from '../model/history/historySlice';
