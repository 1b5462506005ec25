import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePlan } from '@/components/paywall/describePlan';
import { PRODUCT_NAME_KEYS } from '@/components/paywall/storeLabels';
import { AppText } from '@/components/ui/AppText';
import { OptionCard } from '@/components/ui/OptionCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { isolateValue } from '@/services/i18n/bidiIsolates';
import type { Product } from '@/services/platform/Billing';

interface PlanCardProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** The App Store requires the billed price to be more prominent than the trial. */
export function PlanCard({ product, ...optionProps }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isLargeText = useIsLargeText();
  const direction = useLayoutDirection();
  const name = t(PRODUCT_NAME_KEYS[product.id]);
  const { summary } = describePlan(t, product);

  if (isLargeText) {
    return <OptionCard {...optionProps} title={joinDetails([name, product.localizedPrice])} description={summary} />;
  }

  const color = optionProps.isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <OptionCard
      {...optionProps}
      title={name}
      description={summary}
      trailing={
        <View style={styles.price}>
          <AppText variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {isolateValue(product.localizedPrice, direction)}
          </AppText>
          {product.id === 'yearly' && (
            <AppText variant="caption" color={color}>
              {t('paywall.perYear')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'flex-end', maxWidth: '50%' },
});
