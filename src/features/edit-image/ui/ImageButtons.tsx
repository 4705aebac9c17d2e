import { useTranslation } from 'react-i18next';

import type { ThemeColor } from '@shared/config/theme/themes';
import { useAppDispatch } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';
import { XStack } from '@shared/ui/Stacks';

import {
  chooseImage,
  editImage,
  removeImage,
  viewImage,
} from '../model/imageThunks';

const ACTIONS = {
  fullScreen: { icon: 'maximize', createThunk: viewImage },
  resize: { icon: 'maximize-2', createThunk: editImage },
  replace: { icon: 'refresh-cw', createThunk: chooseImage },
  remove: { icon: 'trash-2', createThunk: removeImage },
} as const;

type Props = {
  nodeId: string;
  firstAction: 'fullScreen' | 'resize';
  color?: ThemeColor;
};

export function ImageButtons({ nodeId, firstAction, color }: Props) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();

  return (
    <XStack alignSelf="center" width="100%" maxWidth={400} gap={8}>
      {([firstAction, 'replace', 'remove'] as const).map(name => (
        <IconButton
          key={name}
          flex={1}
          minHeight={56}
          showsLabel
          color={color}
          icon={ACTIONS[name].icon}
          label={t(name)}
          onPress={() => dispatch(ACTIONS[name].createThunk(nodeId))}
        />
      ))}
    </XStack>
  );
}
