import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/about/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen documentName="privacy" />;
}
