import type { ServicePlatform } from '@/services/platform/ServicePlatform';
import type { ReadonlyStore } from '@/services/state/storeAccess';

/** The platform, and a read-only view of each store in `States`. A store that a service writes is a separate argument. */
export interface ServiceContext<States = unknown> {
  readonly platform: ServicePlatform;
  readonly stores: { readonly [Name in keyof States]: ReadonlyStore<States[Name]> };
}
