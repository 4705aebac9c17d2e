import type {
  FaultLocation,
  ParseFailureReason,
} from '@shared/lib/file-content/ParseError';
import type { OmissionKind } from '@shared/lib/outline/types';
import type { AppThunk } from '@shared/lib/store/types';
import type { InputFile } from '@shared/services/files/types';

export type ImportFailure = FaultLocation & {
  fileName: string;
  reason: ParseFailureReason | 'backupOnMap' | 'storageFull' | 'unreadable';
};

export type ImportSummary = {
  mapIds: string[];
  /** Nodes added to the open map. */
  insertedNodeCount: number;
  /** Maps of a backup that are on the device and add nothing. */
  skippedMapCount: number;
  /** Maps of equal content that gained a notebook, a pin or review progress. */
  updatedMapCount: number;
  /** Maps of a backup that were added beside another version of themselves. */
  divergedMapCount: number;
  omissions: OmissionKind[];
  failures: ImportFailure[];
};

export type ImportOptions = {
  /** Awaited, so that the interface can render. `progress` is from 0 to 1. */
  reportProgress: (fileName: string, progress: number) => Promise<void>;
  confirmSubstitution: () => Promise<boolean>;
  signal: AbortSignal;
};

/** Resolves with `null`, and changes nothing, when the user cancels. */
export type ImportOperation = (
  files: InputFile[],
  options: ImportOptions,
) => AppThunk<Promise<ImportSummary | null>>;

export type ImportState =
  | {
      phase: 'running';
      fileName: string;
      progress: number;
      cancelImport: () => void;
    }
  | { phase: 'confirming'; resolveConfirmation: (isConfirmed: boolean) => void }
  | { phase: 'finished'; summary: ImportSummary };
