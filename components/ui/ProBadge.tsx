import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { liveColors } from '@/styles/designTokens';

/** Its size is fixed, like that of the icon which it may overlap. */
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
  badge: { paddingHorizontal: 5, borderRadius: 5, backgroundColor: liveColors.amber, pointerEvents: 'none' },
  label: { fontSize: 10, color: liveColors.onAmber, textTransform: 'uppercase' },
});
