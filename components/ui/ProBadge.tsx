import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { liveColors } from '@/styles/designTokens';

/** For the badge of a 48 dp button. It ends above the button's 24 dp icon. */
export const CORNER_BADGE_STYLE: ViewStyle = { position: 'absolute', top: -3, end: -2 };

/** Its size is fixed, like that of the icon beside it. */
export function ProBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="label" weight="bold" allowFontScaling={false} style={styles.label}>
        {t('common.pro')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 4, borderRadius: 4, backgroundColor: liveColors.amber, pointerEvents: 'none' },
  label: { fontSize: 10, lineHeight: 14, color: liveColors.onAmber, textTransform: 'uppercase' },
});
