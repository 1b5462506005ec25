import type { AppStores } from '@/services/createAppStores';
import type { ServicePlatform } from '@/services/platform/ServicePlatform';

/** The platform and the stores of one app instance. */
export interface ServiceContext {
  readonly platform: ServicePlatform;
  readonly stores: AppStores;
}
