import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { OpenedFileHost } from '@features/import-map/ui/OpenedFileHost';
import { PlusNoticeHost } from '@features/purchase-plus/ui/PlusNoticeHost';
import { AccountDialogHost } from '@features/sign-in/ui/AccountDialogHost';
import { AppNavigation } from '@screens/ui/AppNavigation';
import type { Services } from '@shared/services/types';

import { type AppRuntime, startApp } from './model/startApp';
import { StoreProvider } from './ui/StoreProvider';
import { ThemeProvider } from './ui/ThemeProvider';

export type App = {
  RootComponent: ComponentType;
  runtimePromise: Promise<AppRuntime>;
};

/** `overlay` is rendered above every screen, inside the providers. */
export function createApp(services: Services, overlay?: ReactNode): App {
  const runtimePromise = startApp(services);

  function RootComponent() {
    // State instead of Suspense, which delays a reveal by up to 300 ms.
    const [runtime, setRuntime] = useState<AppRuntime | null>(null);
    useEffect(() => void runtimePromise.then(setRuntime), []);

    return (
      runtime && (
        <StoreProvider {...runtime}>
          <ThemeProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppNavigation>
                <OpenedFileHost />
                <PlusNoticeHost />
                <AccountDialogHost />
                {overlay}
              </AppNavigation>
            </SafeAreaProvider>
          </ThemeProvider>
        </StoreProvider>
      )
    );
  }

  return { RootComponent, runtimePromise };
}
