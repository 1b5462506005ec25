import { z } from 'zod';

import type { Subscribe } from '@/services/events/EventChannel';

export const PRODUCT_IDS = ['yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** The recurring or one-time price, formatted by the store. */
  localizedPrice: string;
  /** Null when the store offers this user no trial. */
  trialDays: number | null;
}

export const entitlementSchema = z.object({
  pro: z.boolean(),
  product: z.enum(PRODUCT_IDS).nullable(),
  /** The account has the yearly plan beside Lifetime, which is then its `product`. */
  ownsBothProducts: z.literal(true).optional(),
  expiresAt: z.iso.datetime().nullable(),
  /** Null until the store has answered once. */
  checkedAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** `entitlement` describes this purchase alone. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' } | { status: 'cancelled' };

/** The app store. Every call rejects with ERR_STORE_UNREACHABLE or ERR_STORE_REFUSED. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(product: ProductId): Promise<PurchaseResult>;
  /** Resolves with null when the user cancels the store's sign-in. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  onEntitlementChange: Subscribe<Entitlement>;
}
