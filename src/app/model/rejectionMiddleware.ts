import type { Middleware } from '@reduxjs/toolkit';

import {
  MAX_IMAGE_COUNT,
  MAX_NODE_COUNT,
  MAX_NODE_DEPTH,
} from '@abstract/records/limits';
import { reportRejection } from '@entities/map/model/executeCommand';
import { i18n } from '@shared/lib/i18n/i18n';
import { showToast } from '@shared/ui/showToast';

/** Shows the reason for each rejected command. */
export const rejectionMiddleware: Middleware = () => next => action => {
  if (reportRejection.match(action)) {
    showToast({
      tone: 'error',
      message: i18n.t(`rejection:${action.payload}`, {
        maxImageCount: MAX_IMAGE_COUNT,
        maxNodeCount: MAX_NODE_COUNT,
        maxNodeDepth: MAX_NODE_DEPTH,
      }),
    });
  }
  return next(action);
};
