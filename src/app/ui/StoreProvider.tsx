import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { DependenciesContext } from '@shared/lib/store/hooks';

import type { AppRuntime } from '../model/startApp';

type Props = PropsWithChildren<AppRuntime>;

export function StoreProvider({ store, dependencies, children }: Props) {
  return (
    <Provider store={store}>
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    </Provider>
  );
}
