import { ArrivalNotice } from '@entities/map/ui/ArrivalNotice';
import { DataLossNotice } from '@entities/map/ui/DataLossNotice';
import { OfflineBanner } from '@entities/map/ui/OfflineBanner';
import { StorageWarning } from '@entities/map/ui/StorageWarning';
import { UpdateNotice } from '@entities/sync-space/ui/UpdateNotice';
import { useBackup } from '@features/export-map/model/useBackup';
import { useConflictAnnouncement } from '@features/resolve-conflict/model/useConflictAnnouncement';

export function EditorNotices() {
  const { backUpMaps } = useBackup();
  useConflictAnnouncement();

  return (
    <>
      <StorageWarning onExport={() => void backUpMaps()} />
      <DataLossNotice />
      <ArrivalNotice />
      <UpdateNotice />
      <OfflineBanner />
    </>
  );
}
