import { useTranslation } from 'react-i18next';

import { getNodeImage } from '@abstract/records/images';
import { formatLinkHost, getLinkUrl } from '@abstract/records/links';
import type { NodeRecord } from '@abstract/records/types';
import { selectMapSummary } from '@entities/map/model/librarySlice';
import { getControlProps } from '@features/edit-content/lib/describeContent';
import { activateControl } from '@features/edit-content/model/activateControl';
import { ImagePreview } from '@features/edit-image/ui/ImagePreview';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Icon } from '@shared/ui/Icon';
import { XStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';
import { Touchable } from '@shared/ui/Touchable';

import { MIN_ROW_HEIGHT } from '../lib/rowMetrics';

const ATTACHMENT_STYLES = {
  details: { icon: 'file-text', color: '$textSecondary', lineCount: 4 },
  link: { icon: 'external-link', color: '$accent', lineCount: 1 },
  mapLink: { icon: 'share-2', color: '$accent', lineCount: 1 },
} as const;
/** More than the lines of the widest row show. */
const MAX_PREVIEW_LENGTH = 800;

type Props = { record: NodeRecord };

export const hasAttachments = (record: NodeRecord) =>
  Boolean(
    record.imageId ??
    record.details ??
    record.linkedMapId ??
    getLinkUrl(record),
  );

/** The image, details and links under a row's text. */
export function RowAttachments({ record }: Props) {
  const { t } = useTranslation(['content', 'common']);
  const dispatch = useAppDispatch();
  const { details, linkedMapId = '' } = record;
  const image = getNodeImage(record);
  const url = getLinkUrl(record);
  const mapTitle =
    useAppSelector(state => selectMapSummary(state, linkedMapId)?.title) ??
    t('link.missingMap');

  const renderAttachment = (
    kind: keyof typeof ATTACHMENT_STYLES,
    text?: string,
  ) => {
    const { icon, color, lineCount } = ATTACHMENT_STYLES[kind];
    return text ? (
      <Touchable
        {...getControlProps(record, kind)}
        flexDirection="row"
        alignItems="center"
        gap={6}
        maxWidth="100%"
        minHeight={MIN_ROW_HEIGHT}
        paddingHorizontal={6}
        paddingVertical={6}
        onPress={() => dispatch(activateControl(record.id, kind))}
      >
        <Icon name={icon} size={14} color={color} />
        <Text
          variant="secondary"
          color={color}
          flexShrink={1}
          textAlign="left"
          numberOfLines={lineCount}
        >
          {text}
        </Text>
      </Touchable>
    ) : null;
  };

  return (
    <XStack flexWrap="wrap" marginLeft={-6} marginTop={-8}>
      {image && (
        <Touchable
          {...getControlProps(record, 'image')}
          padding={6}
          onPress={() => dispatch(activateControl(record.id, 'image'))}
        >
          <ImagePreview image={image} />
        </Touchable>
      )}
      {renderAttachment('details', details?.slice(0, MAX_PREVIEW_LENGTH))}
      {renderAttachment('link', url && formatLinkHost(url))}
      {renderAttachment(
        'mapLink',
        linkedMapId && (mapTitle || t('common:untitledMap')),
      )}
    </XStack>
  );
}
