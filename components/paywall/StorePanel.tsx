import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Offer } from '@/components/paywall/Offer';
import { OwnedPlan } from '@/components/paywall/OwnedPlan';
import { UnfinishedPurchases } from '@/components/paywall/UnfinishedPurchases';
import { Button, type Action } from '@/components/ui/Button';
import { usePurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useEntitlementStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

export function StorePanel(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const request = usePurchaseRequest();
  const isCompact = useIsShortScreen();
  const ownsPro = useEntitlementStore((entitlement) => entitlement.pro);
  const links: Action[] = [
    { label: t('paywall.restore'), isDisabled: request.isWaiting, onPress: request.restorePurchase },
    { label: t('about.terms.title'), onPress: () => router.navigate('/about/terms') },
    { label: t('about.privacy.title'), onPress: () => router.navigate('/about/privacy') },
  ];

  return (
    <>
      <View style={{ gap: isCompact ? spacing.sm : spacing.md }}>
        <UnfinishedPurchases shownProductId={request.productId} />
        {ownsPro ? <OwnedPlan request={request} /> : <Offer request={request} />}
      </View>
      <View style={styles.links}>
        {links.map((link) => (
          <Button key={link.label} {...link} variant="text" isCompact style={isCompact && styles.compactLink} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  compactLink: { paddingHorizontal: spacing.sm },
});
