import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BenefitList } from '@/components/paywall/BenefitList';
import { PaywallHero } from '@/components/paywall/PaywallHero';
import { StorePanel } from '@/components/paywall/StorePanel';
import { IconButton } from '@/components/ui/IconButton';
import { SystemBars } from '@/components/ui/SystemBars';
import { useCloseOnUpgrade } from '@/hooks/paywall/useCloseOnUpgrade';
import { ThemeContext, type Theme } from '@/hooks/useColors';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { darkColors, MAX_CONTENT_WIDTH, MAX_FONT_SCALE, spacing } from '@/styles/designTokens';

/** The Paywall is dark in both themes, like the live screens that open it. */
const THEME: Theme = { colors: darkColors, isDark: true, maxFontScale: MAX_FONT_SCALE };

/** Two panes, stacked or side by side. Both orientations use one element tree, so a rotation keeps the chosen plan. */
export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useLogicalInsets();
  const isLandscape = useIsLandscape();
  const { width } = useWindowDimensions();
  useCloseOnUpgrade();

  const paneWidth = isLandscape ? width / 2 : width;
  const margin = spacing.lg + Math.max(0, paneWidth - MAX_CONTENT_WIDTH) / 2;
  const benefitPadding = { paddingStart: margin + insets.start, paddingEnd: margin };
  const storePadding = { paddingStart: margin, paddingEnd: margin + insets.end, paddingBottom: insets.bottom };
  const sidePaneStyle = { width: paneWidth, paddingBottom: insets.bottom };
  const sideStorePaneStyle = [sidePaneStyle, styles.sideStorePane, { paddingTop: insets.top + spacing.md }];

  return (
    <ThemeContext value={THEME}>
      <SystemBars />
      <View style={styles.screen}>
        <View style={[styles.topBar, benefitPadding, { top: insets.top, width: paneWidth }]}>
          <IconButton icon="close" variant="scrim" label={t('common.close')} onPress={goBack} />
        </View>
        <ScrollView bounces={false} contentContainerStyle={[styles.panes, isLandscape && styles.sideBySidePanes]}>
          <View style={[styles.benefitPane, isLandscape && sidePaneStyle]}>
            <PaywallHero width={paneWidth} titleStyle={benefitPadding} />
            <View style={benefitPadding}>
              <BenefitList />
            </View>
          </View>
          <View style={[storePadding, isLandscape && sideStorePaneStyle]}>
            <StorePanel />
          </View>
        </ScrollView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.surface },
  // Floats over the picture, so that Close and Stop are visible at any scroll offset.
  topBar: {
    position: 'absolute',
    start: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  panes: { flexGrow: 1 },
  sideBySidePanes: { flexDirection: 'row' },
  benefitPane: { flexGrow: 1 },
  sideStorePane: { justifyContent: 'center', backgroundColor: darkColors.sheet },
});
