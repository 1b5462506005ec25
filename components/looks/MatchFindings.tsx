import type { ReactElement } from 'react';

import { useMatchFindings } from '@/components/looks/useMatchFindings';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { Look } from '@/services/looks/Look';
import type { TextVariant } from '@/styles/designTokens';

export function MatchFindings({ look, variant }: { look: Look; variant: TextVariant }): ReactElement[] {
  const { joinDetails } = useFormatters();
  const findings = useMatchFindings(look);
  useAnnouncement(joinDetails(findings.map(({ text }) => text)));

  return findings.map(({ text, color }) => (
    <AppText key={text} variant={variant} color={color}>
      {text}
    </AppText>
  ));
}
