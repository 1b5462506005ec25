import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const IMAGE_ASPECT_RATIO = 6 / 5;
/** Fits the close button above the title. */
const MIN_HEIGHT = 104;

interface PaywallHeroProps {
  width: number;
  titleStyle: StyleProp<ViewStyle>;
}

/** The title over a picture that takes whatever height the rest of the Paywall leaves. */
export function PaywallHero({ width, titleStyle }: PaywallHeroProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = useColors();
  const isCompact = useIsShortScreen();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { minHeight: insets.top + MIN_HEIGHT }]}>
      <Image
        aria-hidden
        source={require('@/assets/paywall-hero.jpg')}
        style={[styles.image, { height: width / IMAGE_ASPECT_RATIO }]}
      />
      <View aria-hidden style={styles.fade}>
        {/* A viewBox, because Android keeps the first size of a shape that is given in percentages. */}
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="paywallHeroFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={surface} stopOpacity={0.5} />
              <Stop offset="0.25" stopColor={surface} stopOpacity={0.05} />
              <Stop offset="0.5" stopColor={surface} stopOpacity={0.05} />
              <Stop offset="0.82" stopColor={surface} stopOpacity={0.75} />
              <Stop offset="0.99" stopColor={surface} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill="url(#paywallHeroFade)" />
        </Svg>
      </View>
      <View style={titleStyle}>
        <AppText role="heading" variant={isCompact ? 'title' : 'headline'} weight="bold">
          {t('paywall.title')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  // The crop is anchored 30% from the top, where the face is.
  image: { position: 'absolute', top: '30%', width: '100%', minHeight: '100%', transform: [{ translateY: '-30%' }] },
  // The overlap covers the last pixel row when the height is fractional.
  fade: { position: 'absolute', top: 0, bottom: -1, start: 0, end: 0 },
});
