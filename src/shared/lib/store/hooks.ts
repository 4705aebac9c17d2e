import { createContext, use } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Services } from '@shared/services/types';

import type {
  AppDependencies,
  AppDispatch,
  AppStore,
  RootState,
} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore: () => AppStore = useStore<RootState>;

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}
