import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@shared/lib/store/hooks';

import { useMapImport } from '../model/useMapImport';
import { ImportDialog } from './ImportDialog';

/** Imports the files that arrive through "Open in", on whichever screen is open. */
export function OpenedFileHost() {
  const navigation = useNavigation();
  const { subscribeToOpenedFiles } = useServices().files;
  const { state, startImport, closeSummary } = useMapImport(mapId =>
    navigation.navigate('Editor', { mapId }, { pop: true }),
  );
  const handleFiles = useEffectEvent(startImport);

  useEffect(
    () => subscribeToOpenedFiles?.(file => handleFiles(Promise.all([file]))),
    [subscribeToOpenedFiles],
  );

  return state && <ImportDialog state={state} onCloseSummary={closeSummary} />;
}
