import { getPlatformErrorCode } from '@/services/platform/PlatformError';

export type StoreFailure = 'unreachable' | 'refused';

export function getStoreFailure(error: unknown): StoreFailure {
  return getPlatformErrorCode(error) === 'ERR_STORE_UNREACHABLE' ? 'unreachable' : 'refused';
}
