import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePlan } from '@/components/paywall/describePlan';
import { PlanCard } from '@/components/paywall/PlanCard';
import { StoreWaitingBanner } from '@/components/paywall/StoreWaitingBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PurchaseRequest } from '@/hooks/paywall/usePurchaseRequest';
import type { Product } from '@/services/platform/Billing';
import { spacing } from '@/styles/designTokens';

interface PurchaseFormProps {
  products: Product[];
  selectedProduct: Product;
  onSelect(product: Product): void;
  request: PurchaseRequest;
}

export function PurchaseForm({ products, selectedProduct, onSelect, request }: PurchaseFormProps): ReactElement {
  const { t } = useTranslation();
  const { purchaseLabel, paymentTerms } = describePlan(t, selectedProduct);

  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.title')} style={styles.plans}>
        {products.map((product) => (
          <PlanCard
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={request.isWaiting && product !== selectedProduct}
            onPress={() => onSelect(product)}
          />
        ))}
      </View>
      {request.isWaiting ? (
        <StoreWaitingBanner onCancel={request.cancelWaiting} />
      ) : (
        <Button
          label={purchaseLabel}
          onPress={() => request.purchaseProduct(selectedProduct.id)}
          style={styles.button}
        />
      )}
      <View>
        <AppText variant="caption" isCentered>
          {paymentTerms}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('paywall.coversBoth')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  // As tall as the banner that replaces it.
  button: { minHeight: 52 },
});
