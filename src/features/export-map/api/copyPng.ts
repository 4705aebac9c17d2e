import type { OutputFile } from '@shared/services/files/types';

/** `null` on a phone, whose share sheet has Copy. */
export const copyPng: ((file: Promise<OutputFile>) => Promise<void>) | null =
  null;
