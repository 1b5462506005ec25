import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { Button } from '@/components/ui/Button';
import { usePrompterStore } from '@/hooks/useStores';
import { FREE_LIMITS } from '@/services/billing/proFeatures';
import { darkColors, spacing } from '@/styles/designTokens';

/** Follows the last line: the Pro prompt where the free limit cut the script, and otherwise its end. */
export function ScriptEndCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { prompterController } = useRuntime();
  const isTruncated = usePrompterStore((state) => state.script?.isTruncated);
  const lineHeightDp = usePrompterStore((state) => state.layout.lineHeightDp);

  if (isTruncated) {
    return (
      <View style={[styles.row, { minHeight: lineHeightDp }]}>
        <Banner
          icon="lock"
          message={t('prompter.limit.message', { wordCount: FREE_LIMITS.prompterWordCount })}
          action={{ label: t('common.getPro'), onPress: () => router.push('/paywall') }}
          style={styles.banner}
        />
      </View>
    );
  }
  return (
    <>
      <View style={[styles.row, { minHeight: lineHeightDp }]}>
        <View style={styles.rule} />
        <AppText variant="title" isCentered style={styles.title}>
          {t('prompter.end')}
        </AppText>
        <View style={styles.rule} />
      </View>
      <Button
        variant="tonal"
        icon="replay"
        isCompact
        label={t('prompter.restart')}
        onPress={() => prompterController.restartScript()}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  banner: { flex: 1 },
  rule: { flex: 1, height: 1, backgroundColor: darkColors.outline },
  title: { flexShrink: 1 },
  button: { alignSelf: 'center', marginTop: spacing.sm },
});
