import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, spacing } from '@/styles/designTokens';

/** Floats over any screen while preferences are unsaved. It waits while it would cover the teleprompter. */
export function UnsavedPreferencesBanner(): ReactElement | null {
  const hasSaveFailed = usePrefsStore((prefs) => prefs.hasSaveFailed);
  const isPrompterOpen = usePrompterStore((prompter) => prompter.isOpen);
  return hasSaveFailed && !isPrompterOpen ? <DismissibleBanner /> : null;
}

function DismissibleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const insets = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;

  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Banner
        message={t('common.settingsNotSaved')}
        action={{ label: t('common.retry'), onPress: () => void preferences.saveChanges() }}
        onDismiss={() => setIsDismissed(true)}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { boxShadow: FLOATING_SHADOW },
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.sm,
  },
});
