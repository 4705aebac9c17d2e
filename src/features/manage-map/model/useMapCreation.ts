import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DocumentContent } from '@entities/map/model/commands/createDocument';
import { createMap } from '@entities/map/model/openMapThunks';
import { settingsActions } from '@entities/settings/model/settingsSlice';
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

  const openNewMap = (
    content?: DocumentContent,
    options = { isProvisional: true },
  ) => {
    // A second press can arrive during the transition to the editor.
    if (navigation.isFocused()) {
      const style = { font: getDefaultMapFont(), ...content?.style };
      const mapId = dispatch(createMap({ ...content, style }, options));
      dispatch(settingsActions.updateSettings({ lastNewMapId: mapId }));
      navigation.navigate('Editor', { mapId, isNew: !content });
    }
  };

  return {
    openEmptyMap: () => openNewMap(),
    /** A narrow window gets a narrow map, so that it opens at a legible zoom. */
    openTemplateMap: (content: DocumentContent) =>
      openNewMap(isWide ? content : { ...content, style: { layout: 'right' } }),
    openExampleMap: () =>
      openNewMap(
        createExampleContent(t, {
          isWide,
          hasPointer: isWide && hasHardwareKeyboard(),
        }),
        { isProvisional: false },
      ),
  };
}
