import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { MAX_CONTENT_WIDTH, radius, spacing } from '@/styles/designTokens';

const TABS = [
  { routeName: 'index', icon: 'videocam', labelKey: 'common.tabs.home' },
  { routeName: 'scripts', icon: 'description', labelKey: 'common.tabs.scripts' },
  { routeName: 'settings', icon: 'settings', labelKey: 'common.tabs.settings' },
] as const;

const MAX_LABEL_FONT_SCALE = 1.3;
/** iOS has no accessibility trait for `tab`, so VoiceOver would read it as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = Math.max(insets.bottom, spacing.sm);

  return (
    <View style={{ paddingBottom, backgroundColor: colors.surfaceContainer }}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isActive = state.routes[state.index].name === routeName;
          return (
            <PressableSurface
              key={routeName}
              role={TAB_ROLE}
              aria-label={t(labelKey)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName)}
              layerStyle={styles.pressedLayer}
              style={styles.tab}
            >
              <View style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}>
                <Icon name={icon} color={isActive ? colors.onPrimaryContainer : colors.onSurfaceVariant} />
              </View>
              <AppText
                variant="label"
                weight={isActive ? 'bold' : 'medium'}
                color={isActive ? 'onSurface' : 'onSurfaceVariant'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {t(labelKey)}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  pressedLayer: { margin: spacing.xs },
  pill: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
