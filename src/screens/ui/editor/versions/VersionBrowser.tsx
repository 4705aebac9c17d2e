import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Size } from '@entities/scene/lib/geometry/types';
import { buildVersionDocument } from '@features/restore-version/lib/buildVersionDocument';
import { createVersionPreview } from '@features/restore-version/lib/createVersionPreview';
import type { VersionList } from '@features/restore-version/model/types';
import { VersionActions } from '@features/restore-version/ui/VersionActions';
import { VersionPicker } from '@features/restore-version/ui/VersionPicker';
import { Box, YStack } from '@shared/ui/Stacks';
import { MapPreview } from '@widgets/map-canvas/ui/preview/MapPreview';

const SIDE_PANEL_STYLE = {
  width: 370,
  maxWidth: '48%',
  borderLeftWidth: 1,
} as const;
const BOTTOM_PANEL_STYLE = { maxHeight: '46%', borderTopWidth: 1 } as const;

type Props = { list: VersionList };

export function VersionBrowser({ list }: Props) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [previewSize, setPreviewSize] = useState<Size>();
  const [selectedId, setSelectedId] = useState(list.versions[0].id);
  const { id, time } =
    list.versions.find(version => version.id === selectedId) ??
    list.versions[0];
  const document = useMemo(() => buildVersionDocument(list, id), [list, id]);
  const content = useMemo(
    () => createVersionPreview(document, list.document),
    [document, list],
  );

  return (
    <Box flex={1} flexDirection={isLandscape ? 'row' : 'column'}>
      <View
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}
      >
        {previewSize && (
          <MapPreview key={id} content={content} size={previewSize} />
        )}
      </View>
      <YStack
        borderColor="$border"
        {...(isLandscape ? SIDE_PANEL_STYLE : BOTTOM_PANEL_STYLE)}
      >
        <VersionPicker
          versions={list.versions}
          selectedId={id}
          onSelect={setSelectedId}
        />
        <VersionActions document={document} versionTime={time} />
      </YStack>
    </Box>
  );
}
