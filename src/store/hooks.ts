import { createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type {
  AppDispatch,
  AppState,
  AppStore,
  StoreDependencies,
} from './createAppStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const StoreDependenciesContext = createContext<StoreDependencies | null>(
  null
);

export function useStoreDependencies(): StoreDependencies {
  const dependencies = useContext(StoreDependenciesContext);
  if (dependencies === null) {
    throw new Error('useStoreDependencies requires a StoreProvider ancestor');
  }
  return dependencies;
}
