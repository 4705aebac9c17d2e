import { ArrivalNotice } from '@entities/map/ui/ArrivalNotice';
import { DataLossNotice } from '@entities/map/ui/DataLossNotice';
import { OfflineBanner } from '@entities/map/ui/OfflineBanner';
import { StorageWarning } from '@entities/map/ui/StorageWarning';
import { UpdateNotice } from '@entities/sync-space/ui/UpdateNotice';
import { useBackup } from '@features/export-map/model/useBackup';
import { FocusBreadcrumb } from '@features/focus-node/ui/FocusBreadcrumb';
import { useConflictAnnouncement } from '@features/resolve-conflict/model/useConflictAnnouncement';

import { BarStack } from './BarStack';
import { EditorFindBar } from './EditorFindBar';
import { TopBar } from './TopBar';

type Props = { onHeightChange: (height: number) => void };

export function EditorHeader({ onHeightChange }: Props) {
  const { backUpMaps } = useBackup();
  useConflictAnnouncement();

  return (
    <BarStack edge="top" onHeightChange={onHeightChange}>
      <TopBar />
      <FocusBreadcrumb />
      <EditorFindBar />
      <StorageWarning onExport={() => void backUpMaps()} />
      <DataLossNotice />
      <ArrivalNotice />
      <UpdateNotice />
      <OfflineBanner />
    </BarStack>
  );
}
