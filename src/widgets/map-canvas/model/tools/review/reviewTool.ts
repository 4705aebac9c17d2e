import { revealAnswer } from '@features/review-map/model/answerThunks';

import type { ToolHandler } from '../types';

export const reviewTool: ToolHandler = {
  cursor: 'default',
  handleTap: ({ store }) => store.dispatch(revealAnswer()),
  activateElement: revealAnswer,
};
