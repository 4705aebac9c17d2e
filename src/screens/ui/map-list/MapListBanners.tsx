import { UpdateBanner } from '@entities/app-update/ui/UpdateBanner';
import { OfflineBanner } from '@entities/map/ui/OfflineBanner';
import { StorageWarning } from '@entities/map/ui/StorageWarning';
import { UpdateNotice } from '@entities/sync-space/ui/UpdateNotice';
import { useBackup } from '@features/export-map/model/useBackup';
import { Box } from '@shared/ui/Stacks';
import { StorageRiskBanner } from '@widgets/storage-risk/ui/StorageRiskBanner';

import { ListColumn } from './ListColumn';

export function MapListBanners() {
  const { backUpMaps } = useBackup();

  return (
    <Box backgroundColor="$callout">
      <ListColumn gap={10}>
        <UpdateNotice />
        <OfflineBanner />
        <StorageWarning onExport={backUpMaps} />
        <UpdateBanner />
        <StorageRiskBanner />
        {/* Adds a gap below the last banner, and none without a banner. */}
        <Box />
      </ListColumn>
    </Box>
  );
}
