import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { radius, spacing } from '@/styles/designTokens';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { appVersion } = useRuntime().platform.deviceInfo;

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('about.title')} onBack={goBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.identity}>
        <Image aria-hidden source={require('@/assets/icon.png')} style={styles.icon} />
        <AppText variant="headline" isCentered>
          {t('common.appName')}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered selectable>
          {t('about.version', { version: appVersion })}
        </AppText>
      </View>
      <ListSection>
        <ListRow icon="lock" title={t('about.privacy.title')} onPress={() => router.navigate('/about/privacy')} />
        <ListRow icon="article" title={t('about.terms.title')} onPress={() => router.navigate('/about/terms')} />
        <ListRow icon="code" title={t('about.licenses')} onPress={() => router.navigate('/about/licenses')} />
      </ListSection>
      <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t('about.summary')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  icon: { width: 96, height: 96, marginBottom: spacing.md, borderRadius: radius.sheet },
});
