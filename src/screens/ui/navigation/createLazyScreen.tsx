import { type ComponentType, createElement } from 'react';

import { createLazyModule } from '@shared/lib/createLazyModule';
import { LoadingState } from '@shared/ui/LoadingState';

export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
) {
  const { useModule } = createLazyModule(async () => ({
    Screen: await importScreen(),
  }));

  return function LazyScreen(props: Props) {
    const module = useModule();

    return module ? createElement(module.Screen, props) : <LoadingState />;
  };
}
