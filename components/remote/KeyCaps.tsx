import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKeyName } from '@/components/remote/formatKeyName';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useActionKeys } from '@/hooks/remote/useActionKeys';
import { useColors } from '@/hooks/useColors';
import { usePrefsStore } from '@/hooks/useStores';
import type { RemoteAction } from '@/services/remote/remoteActions';
import { radius, spacing } from '@/styles/designTokens';

interface KeyCapsProps {
  action: RemoteAction;
  /** Further keys show only as their count. */
  maxCount?: number;
}

/** The keys of an action. Those that the user taught come first, filled and checked. */
export function KeyCaps({ action, maxCount = Infinity }: KeyCapsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const learnedKeys = usePrefsStore((prefs) => prefs.remote.learnedKeys);
  const keyCodes = useActionKeys(action);

  return (
    <View style={styles.row}>
      {keyCodes.slice(0, maxCount).map((keyCode) => {
        const isLearned = keyCode in learnedKeys;
        const backgroundColor = isLearned ? colors.primaryContainer : colors.surfaceContainerHighest;
        return (
          <View key={keyCode} style={[styles.cap, { backgroundColor }]}>
            {isLearned && <Icon name="check" size={14} color={colors.onPrimaryContainer} />}
            <AppText variant="label" color={isLearned ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
              {formatKeyName(t, keyCode)}
            </AppText>
          </View>
        );
      })}
      {(keyCodes.length === 0 || keyCodes.length > maxCount) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {keyCodes.length === 0 ? t('remote.noButton') : `+${keyCodes.length - maxCount}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
  cap: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 28,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
