import type { useSessionRequest } from '@entities/sync-space/model/useSessionRequest';

import type { SetupPrompt } from '../model/accountSetupSlice';

export type QuestionProps = SetupPrompt & ReturnType<typeof useSessionRequest>;
