import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '@shared/config/routes';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';

import { AboutScreen } from '../about/AboutScreen';
import { PolicyScreen } from '../about/PolicyScreen';
import { DeletedMapsScreen } from '../DeletedMapsScreen';
import { EditorScreen } from '../editor/EditorScreen';
import { MapListScreen } from '../map-list/MapListScreen';
import { SettingsScreen } from '../SettingsScreen';
import { createStackNavigator } from './createStackNavigator';
import {
  AccountScreen,
  FontLicensesScreen,
  LibraryLicensesScreen,
  PaywallScreen,
  PlusScreen,
  ReviewScreen,
  SyncScreen,
} from './lazyScreens';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { t } = useTranslation('common');
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        title: t(`screens.${route.name}`),
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      })}
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
    >
      <Stack.Screen name="MapList" component={MapListScreen} />
      <Stack.Screen
        name="Editor"
        component={EditorScreen}
        // The back swipe would compete with panning the canvas.
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="Review"
        component={ReviewScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="DeletedMaps" component={DeletedMapsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Plus" component={PlusScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Privacy" component={PolicyScreen} />
      <Stack.Screen name="Terms" component={PolicyScreen} />
      <Stack.Screen name="FontLicenses" component={FontLicensesScreen} />
      <Stack.Screen name="LibraryLicenses" component={LibraryLicensesScreen} />
    </Stack.Navigator>
  );
}
