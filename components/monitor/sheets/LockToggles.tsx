import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore } from '@/hooks/useStores';
import { darkColors, DISABLED_OPACITY, liveColors, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

interface LockToggleProps {
  label: string;
  lock: 'aeLock' | 'awbLock';
  /** The lock holds an automatic value, so it is disabled while this setting is manual. */
  manualSetting: 'iso' | 'wbKelvin';
}

function LockToggle({ label, lock, manualSetting }: LockToggleProps): ReactElement {
  const { monitorController } = useRuntime();
  const isManual = useCameraStore((camera) => camera.settings[manualSetting] !== null);
  const isLocked = useCameraStore((camera) => camera.settings[lock]) && !isManual;

  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={isLocked}
      disabled={isManual}
      onPress={() => monitorController.changeSettings({ [lock]: !isLocked })}
      style={[styles.toggle, isLocked && styles.locked, isManual && styles.disabled]}
    >
      <Icon name={isLocked ? 'lock' : 'lock-open'} size={20} />
      <AppText variant="labelLarge" style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

export function LockToggles(): ReactElement | null {
  const { t } = useTranslation();
  const hasAeLock = useCameraStore((camera) => camera.capabilities?.hasAeLock);
  const hasAwbLock = useCameraStore((camera) => camera.capabilities?.hasAwbLock);
  if (!hasAeLock && !hasAwbLock) return null;

  return (
    <View style={styles.row}>
      {hasAeLock && <LockToggle label={t('monitor.controls.exposureLock')} lock="aeLock" manualSetting="iso" />}
      {hasAwbLock && <LockToggle label={t('monitor.controls.colorLock')} lock="awbLock" manualSetting="wbKelvin" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: '42%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: liveColors.control,
  },
  locked: { backgroundColor: darkColors.primaryContainer },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
