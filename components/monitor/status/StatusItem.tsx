import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { liveColors } from '@/styles/designTokens';

interface StatusItemProps {
  icon?: IconName;
  iconColor?: string;
  value?: string;
  /** One word for what needs attention. It makes the item larger and amber. */
  alert?: string;
  /** For the item in the center of the top line. */
  isPrimary?: boolean;
  accessibilityLabel?: string;
}

/** One fact on the top line, as bare text. */
export function StatusItem({
  icon,
  iconColor,
  value,
  alert,
  isPrimary = false,
  accessibilityLabel,
}: StatusItemProps): ReactElement {
  const hasAlert = alert !== undefined;
  const isLarge = hasAlert || isPrimary;

  return (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={styles.item}>
      <View style={styles.row}>
        {icon && <Icon name={icon} size={isLarge ? 18 : 16} color={hasAlert ? liveColors.amber : iconColor} />}
        {value !== undefined && (
          <AppText
            color={hasAlert ? 'caution' : 'onSurface'}
            weight={isLarge ? 'bold' : 'semibold'}
            isTabular
            numberOfLines={1}
            style={[styles.value, hasAlert && styles.alertValue, isPrimary && styles.primaryValue]}
          >
            {value}
          </AppText>
        )}
      </View>
      {hasAlert && (
        <AppText variant="label" color="caution" numberOfLines={1} style={styles.alert}>
          {alert}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, alignItems: 'center', maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  value: { flexShrink: 1, fontSize: 13, lineHeight: 20 },
  alertValue: { fontSize: 14, letterSpacing: -0.3 },
  primaryValue: { fontSize: 16, lineHeight: 22 },
  alert: { maxWidth: '100%', marginTop: -2 },
});
