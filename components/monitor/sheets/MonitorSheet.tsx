import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AntiFlickerPicker } from '@/components/monitor/sheets/AntiFlickerPicker';
import { FormatPicker } from '@/components/monitor/sheets/FormatPicker';
import { MessageList } from '@/components/monitor/sheets/MessageList';
import { MonitoringTools } from '@/components/monitor/sheets/MonitoringTools';
import { SettingsDrawer } from '@/components/monitor/sheets/SettingsDrawer';
import { ViewToolsRow } from '@/components/monitor/sheets/ViewToolsRow';
import { PROMPTER_SHEET_TITLE_KEYS, PrompterSheetContent } from '@/components/prompter/PrompterSheetContent';
import { TakeList } from '@/components/takes/TakeList';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { SheetSurface } from '@/components/ui/SheetSurface';
import type { MonitorSheets, SheetName } from '@/hooks/monitor/useMonitorSheets';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useLogicalInsets } from '@/hooks/useLogicalInsets';
import { MAX_CONTENT_WIDTH, motion, radius, spacing } from '@/styles/designTokens';

/** The settings and tools sheets have no title, which leaves more room for the picture that they adjust. */
const TITLE_KEYS: Partial<Record<SheetName, ParseKeys>> = {
  format: 'monitor.format.title',
  messages: 'monitor.messages',
  ...PROMPTER_SHEET_TITLE_KEYS,
};

function renderContent(name: SheetName, sheets: MonitorSheets): ReactElement {
  switch (name) {
    case 'settings':
      return <SettingsDrawer onSelectControl={sheets.openRuler} />;
    case 'tools':
      return <MonitoringTools />;
    case 'takes':
      return <TakeList onDone={sheets.closeSheet} />;
    case 'format':
      return (
        <>
          <FormatPicker />
          <AntiFlickerPicker />
        </>
      );
    case 'messages':
      return <MessageList onDone={sheets.closeSheet} />;
    case 'scriptPicker':
    case 'sections':
    case 'prompterOptions':
      return <PrompterSheetContent name={name} onDone={sheets.closeSheet} />;
  }
}

/** The open sheet. It takes space from the stage instead of covering it: below in portrait, beside in landscape. */
export function MonitorSheet({
  sheets,
  onCleanView,
}: {
  sheets: MonitorSheets;
  onCleanView(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const bottomInset = useLogicalInsets().bottom;
  const tabletMargin = Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
  const { activeSheet } = sheets;
  if (activeSheet === null) return null;

  const titleKey = TITLE_KEYS[activeSheet];
  return (
    <Animated.View
      key={activeSheet}
      testID="monitor-sheet"
      entering={FadeInDown.duration(motion.sheetMs)}
      style={isLandscape ? styles.sideSheet : styles.bottomSheet}
    >
      <SheetSurface
        title={titleKey && t(titleKey)}
        onClose={sheets.closeSheet}
        style={isLandscape ? [styles.sideSurface, { paddingBottom: bottomInset }] : { paddingHorizontal: tabletMargin }}
      >
        <SheetScrollView contentContainerStyle={[styles.content, isLandscape && styles.sideContent]}>
          {activeSheet === 'prompterOptions' && (
            <ViewToolsRow onOpenTools={() => sheets.openSheet('tools')} onCleanView={onCleanView} />
          )}
          {renderContent(activeSheet, sheets)}
        </SheetScrollView>
      </SheetSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bottomSheet: { maxHeight: '58%' },
  sideSheet: { width: '48%', minWidth: 300, maxWidth: 390 },
  sideSurface: { flexGrow: 1, borderTopEndRadius: 0, borderBottomStartRadius: radius.sheet },
  content: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
    paddingBottom: spacing.sm,
  },
  sideContent: { paddingEnd: spacing.xs },
});
