import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOpenMap } from '@entities/map/model/documentSlice';
import { useAppSelector } from '@shared/lib/store/hooks';
import { Heading } from '@shared/ui/Heading';
import { IconButton } from '@shared/ui/IconButton';
import { XStack } from '@shared/ui/Stacks';

import { SaveIndicator } from './SaveIndicator';

export function MapTitle() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const title =
    useAppSelector(state => selectOpenMap(state)?.title.trim()) ||
    t('untitledMap');

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <XStack flexGrow={1} flexShrink={1}>
      <IconButton
        icon="chevron-left"
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      <Heading
        level={1}
        fontSize={24}
        lineHeight={34}
        numberOfLines={1}
        flexShrink={1}
        paddingLeft={2}
        paddingRight={10}
      >
        {title}
      </Heading>
      <SaveIndicator />
    </XStack>
  );
}
