import type { PhonePlatform } from '@/services/protocol/deviceIdentity';

export interface DeviceInfo {
  readonly platform: PhonePlatform;
  /** The phone's name until the user changes it, such as "Pixel 9". */
  readonly modelName: string;
  readonly appVersion: string;
  /** The store page on which a subscriber manages the plan. */
  readonly subscriptionManagementUrl: string;
  /** BCP 47 tags in the user's order of preference. */
  getPreferredLanguageTags(): string[];
  /** The ISO 3166 code of the region in the phone's settings, such as "DE". */
  getRegionCode(): string | null;
}
