import { createContext, useContext } from 'react';

import type { AppPlatform } from '@/platform/AppPlatform';
import type { AppRuntime } from '@/services/createAppRuntime';

export const RuntimeContext = createContext<AppRuntime<AppPlatform> | null>(null);

export function useRuntime(): AppRuntime<AppPlatform> {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime was called outside a RuntimeContext provider');
  return runtime;
}
