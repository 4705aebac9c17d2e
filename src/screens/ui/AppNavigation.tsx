import {
  DarkTheme,
  DefaultTheme,
  type DocumentTitleOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useThemeName } from '@tamagui/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { darkTheme, lightTheme } from '@shared/config/theme/themes';
import { useAppStore } from '@shared/lib/store/hooks';
import { OverlayHost } from '@shared/ui/overlay/OverlayHost';

import { createLaunchProps } from '../config/createLaunchProps';
import { getRouteMapId } from '../config/routePaths';
import { RootNavigator } from './navigation/RootNavigator';

const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightTheme.background },
};
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkTheme.background },
};

type Props = {
  /** App-level hosts, which may navigate. */
  children?: ReactNode;
};

export function AppNavigation({ children }: Props) {
  const { t } = useTranslation('common');
  const store = useAppStore();
  const isDark = useThemeName() === 'dark';
  const navigationRef = useNavigationContainerRef();
  const [launchProps] = useState(() =>
    createLaunchProps(selectSettings(store.getState()).lastOpenMapId),
  );

  const saveOpenMapId = () => {
    const editorRoute = navigationRef
      .getRootState()
      ?.routes.filter(route => route.name === 'Editor')
      .at(-1);
    store.dispatch(
      settingsActions.updateSettings({
        lastOpenMapId: getRouteMapId(editorRoute),
      }),
    );
  };

  const formatDocumentTitle: DocumentTitleOptions['formatter'] = (
    options,
    route,
  ) =>
    options?.title && route?.name !== 'MapList'
      ? t('documentTitle', { title: String(options.title) })
      : t('appName');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={saveOpenMapId}
      onStateChange={saveOpenMapId}
      {...launchProps}
    >
      <OverlayHost>
        <RootNavigator />
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
