import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { LookMenu } from '@/components/looks/LookMenu';
import { LookPill } from '@/components/looks/LookPill';
import { ActionPill } from '@/components/ui/ActionPill';
import { AppText } from '@/components/ui/AppText';
import { useLookDifferences } from '@/hooks/looks/useLookDifferences';
import { useSelectedLook } from '@/hooks/looks/useSelectedLook';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, useLookFlowStore, useLooksStore } from '@/hooks/useStores';
import type { Look } from '@/services/looks/Look';
import { isTakeUnderway } from '@/services/session/cameraStore';
import { MIN_TOUCH_SIZE, spacing } from '@/styles/designTokens';

/** The saved looks. It is disabled during a take, whose format is fixed and whose Stop no dialog may cover. */
export function LookPicker(): ReactElement {
  const { t } = useTranslation();
  const { monitorController } = useRuntime();
  const looks = useLooksStore((state) => state.looks);
  const hasSaveFailed = useLooksStore((state) => state.hasSaveFailed);
  const isCapturing = useLookFlowStore((flow) => flow.isCapturing);
  const isDisabled = useCameraStore(isTakeUnderway) || isCapturing;
  const selectedLook = useSelectedLook();
  const differences = useLookDifferences();
  const [menuLook, setMenuLook] = useState<Look | null>(null);
  const [isSaveCompact, setIsSaveCompact] = useState(false);
  const selectedState = differences === null ? 'applied' : 'differing';

  /** Save look drops its label once the pills need a second row. */
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (looks.length > 0 && nativeEvent.layout.height >= 2 * MIN_TOUCH_SIZE) setIsSaveCompact(true);
  }

  return (
    <>
      <View onLayout={handleLayout} style={styles.pills}>
        {looks.map((look) => (
          <LookPill
            key={look.id}
            name={look.name}
            state={look === selectedLook ? selectedState : 'unselected'}
            isDisabled={isDisabled}
            onApply={() => monitorController.applyLook(look.id)}
            onOpenMenu={() => setMenuLook(look)}
          />
        ))}
        <ActionPill
          icon="add"
          label={t('looks.save')}
          isCompact={looks.length > 0 && isSaveCompact}
          isDisabled={isDisabled}
          onPress={() => void monitorController.captureLookDraft()}
        />
        {looks.length === 0 && (
          <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
            {t('looks.hint')}
          </AppText>
        )}
      </View>
      {differences !== null && (
        <AppText variant="caption" color="caution">
          {differences}
        </AppText>
      )}
      {hasSaveFailed && (
        <AppText role="alert" variant="caption" color="error">
          {t('looks.notSaved')}
        </AppText>
      )}
      <LookMenu
        look={menuLook}
        isApplied={menuLook === selectedLook && differences === null}
        onClose={() => setMenuLook(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1, minWidth: 120, marginStart: spacing.xs },
});
