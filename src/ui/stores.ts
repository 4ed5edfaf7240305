import { createContext, useContext } from 'react';

/** The app's stores, one of each class. */
export const StoresContext = createContext<readonly object[]>([]);

/** A screen names each store by its class, so its imports show which features it depends on. */
export function useStore<Store extends object>(type: new (...args: never[]) => Store): Store {
  const store = useContext(StoresContext).find((each): each is Store => each instanceof type);
  if (!store) throw new Error(`There is no ${type.name} in the StoresContext`);
  return store;
}
