import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Offer } from '@/components/paywall/Offer';
import { OwnedPlan } from '@/components/paywall/OwnedPlan';
import { Button } from '@/components/ui/Button';
import { useStoreRequest } from '@/hooks/paywall/useStoreRequest';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useEntitlementStore } from '@/hooks/useStores';
import { spacing } from '@/styles/designTokens';

export function StorePanel(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const request = useStoreRequest();
  const isCompact = useIsShortScreen();
  const ownsPro = useEntitlementStore((entitlement) => entitlement.pro);

  return (
    <>
      <View style={{ gap: isCompact ? spacing.sm : spacing.md }}>
        {ownsPro ? <OwnedPlan request={request} /> : <Offer request={request} />}
      </View>
      <View style={styles.links}>
        <Button
          variant="text"
          isCompact
          label={t('paywall.restore')}
          isDisabled={request.isWaiting}
          onPress={request.restorePurchase}
        />
        <Button
          variant="text"
          isCompact
          label={t('about.terms.title')}
          onPress={() => router.navigate('/about/terms')}
        />
        <Button
          variant="text"
          isCompact
          label={t('about.privacy.title')}
          onPress={() => router.navigate('/about/privacy')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
