import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DocumentContent } from '@entities/map/model/commands/createDocument';
import { createMap } from '@entities/map/model/openMapThunks';
import { useIsWideLayout } from '@shared/lib/hooks/useIsWideLayout';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppDispatch } from '@shared/lib/store/hooks';

import { createExampleContent } from '../lib/createExampleContent';

export function useMapCreation() {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();

  const openNewMap = (content?: DocumentContent) => {
    // A second press can arrive during the transition to the editor.
    if (navigation.isFocused()) {
      const style = { font: getDefaultMapFont(), ...content?.style };
      const mapId = dispatch(createMap({ ...content, style }));
      navigation.navigate('Editor', { mapId, isNew: !content });
    }
  };

  return {
    openEmptyMap: () => openNewMap(),
    openExampleMap: () =>
      openNewMap(
        createExampleContent(t, {
          isWide,
          hasPointer: isWide && hasHardwareKeyboard(),
        }),
      ),
  };
}
