import { Redirect } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FullScreenScript } from '@/components/prompter/FullScreenScript';
import { NoScriptState } from '@/components/prompter/NoScriptState';
import { PrompterControls, type PrompterSheet } from '@/components/prompter/PrompterControls';
import { PROMPTER_SHEET_TITLE_KEYS, PrompterSheetContent } from '@/components/prompter/PrompterSheetContent';
import { SayAgainButton } from '@/components/prompter/SayAgainButton';
import { ScriptProgress } from '@/components/prompter/ScriptProgress';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LiveTheme } from '@/components/ui/LiveTheme';
import { useFlipStyle } from '@/hooks/prompter/useFlipStyle';
import { useVoiceFallbackMessage } from '@/hooks/prompter/useVoiceFallbackMessage';
import { useRemoteKeys } from '@/hooks/remote/useRemoteKeys';
import { useGoBack } from '@/hooks/useGoBack';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { useRotation } from '@/hooks/useRotation';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrompterStore, useScriptsStore } from '@/hooks/useStores';
import { hasScriptText } from '@/services/prompter/prompterStore';
import { liveColors, MAX_CONTENT_WIDTH, MAX_LIVE_FONT_SCALE, spacing } from '@/styles/designTokens';

/** The teleprompter on one phone, without a camera. */
export function RehearseScreen({ scriptId }: { scriptId: string }): ReactElement {
  const isKnownScript = useScriptsStore(({ scripts }) => scripts.some(({ id }) => id === scriptId));
  if (!isKnownScript) return <Redirect href="/scripts" />;

  return (
    <LiveTheme maxFontScale={MAX_LIVE_FONT_SCALE}>
      <Rehearsal scriptId={scriptId} />
    </LiveTheme>
  );
}

function Rehearsal({ scriptId }: { scriptId: string }): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const goBack = useGoBack();
  const { top, bottom, start, end } = useLogicalInsets();
  const hasText = usePrompterStore(hasScriptText);
  const fallbackMessage = useVoiceFallbackMessage();
  const flipStyle = useFlipStyle();
  const [activeSheet, setActiveSheet] = useState<PrompterSheet | null>(null);
  const closeSheet = (): void => setActiveSheet(null);
  useRotation();
  useRemoteKeys();

  useLayoutEffect(() => {
    prompterController.startRehearsal(scriptId);
    return () => prompterController.endRehearsal();
  }, [prompterController, scriptId]);

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom, paddingStart: start, paddingEnd: end }]}>
      <View style={styles.header}>
        <IconButton variant="tonal" icon="close" label={t('common.close')} diameter={36} onPress={goBack} />
        {hasText && <ScriptProgress style={styles.fill} />}
      </View>
      {hasText ? (
        <>
          <FullScreenScript style={flipStyle} />
          <View style={styles.controls}>
            {fallbackMessage && <Banner {...fallbackMessage} style={styles.banner} />}
            <View style={styles.row}>
              <View style={styles.fill}>
                <PrompterControls onOpenSheet={setActiveSheet} />
              </View>
              <SayAgainButton isCompact={false} />
            </View>
          </View>
        </>
      ) : (
        <NoScriptState onChooseScript={() => setActiveSheet('scriptPicker')} />
      )}
      <BottomSheet
        isOpen={activeSheet !== null}
        title={activeSheet === null ? undefined : t(PROMPTER_SHEET_TITLE_KEYS[activeSheet])}
        onClose={closeSheet}
      >
        <View style={styles.sheetContent}>
          {activeSheet !== null && <PrompterSheetContent name={activeSheet} onDone={closeSheet} />}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: liveColors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs, paddingEnd: spacing.lg },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controls: { padding: spacing.sm },
  banner: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginBottom: spacing.xs },
  sheetContent: { paddingHorizontal: spacing.lg },
});
