import { createContext, useContext } from 'react';
import type { Root } from './createRoot';

export const RootContext = createContext<Root | undefined>(undefined);

export function useRoot(): Root {
  const root = useContext(RootContext);
  if (!root) throw new Error('useRoot needs a RootContext above it');
  return root;
}
