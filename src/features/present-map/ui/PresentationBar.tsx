import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Card } from '@shared/ui/Card';
import { IconButton } from '@shared/ui/IconButton';
import { LiveAnnouncement } from '@shared/ui/LiveAnnouncement';
import { Text } from '@shared/ui/Text';

import { moveSlideIndex, selectPresentation } from '../model/presentationSlice';
import { useFullScreen } from '../model/useFullScreen';

export function PresentationBar() {
  const { t } = useTranslation('presentation');
  const dispatch = useAppDispatch();
  const { slides, slideIndex } = useAppSelector(selectPresentation);
  const slide = slides[slideIndex];
  const counts = { position: slideIndex + 1, totalCount: slides.length };
  const endPresentation = () => dispatch(editorActions.exitImmersiveMode());
  useFullScreen(endPresentation);

  return (
    <Card
      flexDirection="row"
      alignItems="center"
      width="100%"
      maxWidth={400}
      padding={0}
    >
      <IconButton
        icon="x"
        color="$textSecondary"
        label={t('end')}
        onPress={endPresentation}
      />
      <Text variant="secondary" numberOfLines={1} flex={1}>
        {slide?.title}
      </Text>
      <IconButton
        icon="chevron-left"
        color="$textSecondary"
        label={t('previous')}
        keepsFocus
        isDisabled={slideIndex === 0}
        onPress={() => dispatch(moveSlideIndex(-1))}
      />
      <Text variant="secondary" textAlign="center" minWidth={48}>
        {slide && t('position', counts)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="$textSecondary"
        label={t('next')}
        keepsFocus
        isDisabled={slideIndex === slides.length - 1}
        onPress={() => dispatch(moveSlideIndex(1))}
      />
      <LiveAnnouncement
        message={
          slide
            ? t(slide.isOverview ? 'overviewAnnouncement' : 'announcement', {
                ...counts,
                text: [slide.title, ...slide.texts].join(t('separator')),
              })
            : t('title')
        }
      />
    </Card>
  );
}
