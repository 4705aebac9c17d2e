import type {
  FaultLocation,
  ParseFailureReason,
} from '@shared/lib/file-content/ParseError';
import type { OmissionKind } from '@shared/lib/outline/types';

export type ImportFailure = FaultLocation & {
  fileName: string;
  reason: ParseFailureReason | 'storageFull' | 'unreadable';
};

export type ImportSummary = {
  mapIds: string[];
  omissions: OmissionKind[];
  failures: ImportFailure[];
};

export type ImportState =
  | { phase: 'running'; fileName: string; progress: number }
  | { phase: 'confirming'; resolveConfirmation: (isConfirmed: boolean) => void }
  | { phase: 'finished'; summary: ImportSummary };
