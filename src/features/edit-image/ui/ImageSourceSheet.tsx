import { useTranslation } from 'react-i18next';

import { useAppDispatch, useServices } from '@shared/lib/store/hooks';
import { ListRow } from '@shared/ui/ListRow';
import { Sheet } from '@shared/ui/Sheet';
import { YStack } from '@shared/ui/Stacks';

import { pickImages } from '../model/imageThunks';

const SOURCE_ICONS = {
  library: 'image',
  camera: 'camera',
  file: 'folder',
} as const;

type Props = { nodeId: string; onClose: () => void };

export function ImageSourceSheet({ nodeId, onClose }: Props) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const { imageSources } = useServices().files;

  return (
    <Sheet isOpen title={t('photo')} onClose={onClose}>
      <YStack marginHorizontal={-16} marginBottom={-8}>
        {imageSources.map(source => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`sources.${source}`)}
            onPress={() => dispatch(pickImages(nodeId, source))}
          />
        ))}
      </YStack>
    </Sheet>
  );
}
