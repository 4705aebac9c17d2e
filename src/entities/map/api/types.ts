import type { RecordChange } from '@abstract/records/types';

export type MapRepository = {
  /** Queues `changes` for storage. A failure is reported through the save status. */
  saveChanges: (mapId: string, changes: RecordChange[]) => void;
};

declare module '@shared/lib/store/types' {
  interface AppDependencies {
    mapRepository: MapRepository;
  }
}
