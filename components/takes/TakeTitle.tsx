import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Take } from '@/services/takes/Take';
import { liveThemeColors, radius, type ColorRole } from '@/styles/designTokens';

/** "Key light · Take 3" on one line. A long section title is cut, and the number never is. */
export function TakeTitle({ take, color }: { take: Take; color?: ColorRole }): ReactElement {
  const { t } = useTranslation();
  const sectionTitle = take.position?.sectionTitle ?? '';

  return (
    <View style={styles.title}>
      {sectionTitle !== '' && (
        <>
          <AppText variant="subtitle" color={color} numberOfLines={1} style={styles.section}>
            {sectionTitle}
          </AppText>
          <View style={[styles.dot, { backgroundColor: liveThemeColors[color ?? 'onSurface'] }]} />
        </>
      )}
      <AppText variant="subtitle" color={color} numberOfLines={1} style={styles.number}>
        {t('session.take', { takeNumber: take.takeNumber })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  section: { flexShrink: 1 },
  dot: { width: 3, height: 3, borderRadius: radius.full },
  number: { flexShrink: 0 },
});
