import { OfflineBanner } from '@entities/map/ui/OfflineBanner';
import { StorageWarning } from '@entities/map/ui/StorageWarning';
import { useBackup } from '@features/export-map/model/useBackup';

import { BarStack } from './BarStack';
import { EditorFindBar } from './EditorFindBar';
import { TopBar } from './TopBar';

type Props = { onHeightChange: (height: number) => void };

export function EditorHeader({ onHeightChange }: Props) {
  const { backUpMaps } = useBackup();

  return (
    <BarStack edge="top" onHeightChange={onHeightChange}>
      <TopBar />
      <EditorFindBar />
      <StorageWarning onExport={() => void backUpMaps()} />
      <OfflineBanner />
    </BarStack>
  );
}
