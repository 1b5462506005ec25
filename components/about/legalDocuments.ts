import type { ParseKeys } from 'i18next';

import type { IconName } from '@/components/ui/Icon';

interface LegalDocument {
  titleKey: ParseKeys;
  sections: { icon: IconName; titleKey: ParseKeys; bodyKey: ParseKeys }[];
}

export const LEGAL_DOCUMENTS = {
  privacy: {
    titleKey: 'about.privacy.title',
    sections: [
      { icon: 'visibility-off', titleKey: 'about.privacy.collection.title', bodyKey: 'about.privacy.collection.body' },
      { icon: 'lock', titleKey: 'about.privacy.link.title', bodyKey: 'about.privacy.link.body' },
      { icon: 'smartphone', titleKey: 'about.privacy.storage.title', bodyKey: 'about.privacy.storage.body' },
      { icon: 'slideshow', titleKey: 'about.privacy.replay.title', bodyKey: 'about.privacy.replay.body' },
      { icon: 'graphic-eq', titleKey: 'about.privacy.voice.title', bodyKey: 'about.privacy.voice.body' },
      { icon: 'videocam', titleKey: 'about.privacy.permissions.title', bodyKey: 'about.privacy.permissions.body' },
      { icon: 'storefront', titleKey: 'about.privacy.purchases.title', bodyKey: 'about.privacy.purchases.body' },
    ],
  },
  terms: {
    titleKey: 'about.terms.title',
    sections: [
      { icon: 'movie', titleKey: 'about.terms.content.title', bodyKey: 'about.terms.content.body' },
      { icon: 'autorenew', titleKey: 'about.terms.yearly.title', bodyKey: 'about.terms.yearly.body' },
      { icon: 'all-inclusive', titleKey: 'about.terms.lifetime.title', bodyKey: 'about.terms.lifetime.body' },
      { icon: 'storefront', titleKey: 'about.terms.store.title', bodyKey: 'about.terms.store.body' },
      { icon: 'info', titleKey: 'about.terms.warranty.title', bodyKey: 'about.terms.warranty.body' },
    ],
  },
} as const satisfies Record<string, LegalDocument>;
