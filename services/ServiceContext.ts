import type { ServicePlatform } from '@/services/ServicePlatform';
import type { AppStores } from '@/stores/createAppStores';

/** The platform and the stores of one app instance. */
export interface ServiceContext {
  readonly platform: ServicePlatform;
  readonly stores: AppStores;
}
