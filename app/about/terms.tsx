import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/about/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen documentName="terms" />;
}
