import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayPauseButton } from '@/components/prompter/PlayPauseButton';
import { ScriptTitleButton } from '@/components/prompter/ScriptTitleButton';
import { Stepper } from '@/components/prompter/Stepper';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useScriptSpeed } from '@/hooks/prompter/useScriptSpeed';
import { useTimeLeftLabel } from '@/hooks/prompter/useTimeLeftLabel';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useRuntime } from '@/hooks/useRuntime';
import { usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { FONT_PT_RANGE, SPEED_WPM_RANGE } from '@/services/preferences/prompterPrefs';
import { areControlsCollapsed, hasHeadings } from '@/services/prompter/prompterStore';
import { liveColors, spacing } from '@/styles/designTokens';

const MAX_CONTROLS_WIDTH_DP = 720;
/** Below this width, Restart moves to the first row, where Sections replaces it. */
const MIN_REGULAR_WIDTH_DP = 340;

export type PrompterSheet = 'scriptPicker' | 'sections' | 'prompterOptions';

interface PrompterControlsProps {
  /** Shown before the script's title. */
  leading?: ReactElement;
  onOpenSheet(sheet: PrompterSheet): void;
}

export function PrompterControls(props: PrompterControlsProps): ReactElement {
  const isCollapsed = usePrompterStore(areControlsCollapsed);
  return isCollapsed ? <CollapsedControls /> : <ExpandedControls {...props} />;
}

function CollapsedControls(): ReactElement {
  const timeLeft = useTimeLeftLabel();

  return (
    <View style={styles.collapsed}>
      <PlayPauseButton variant="plain" />
      <AppText variant="labelLarge" isTabular>
        {timeLeft}
      </AppText>
    </View>
  );
}

function ExpandedControls({ leading, onOpenSheet }: PrompterControlsProps): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const speedWpm = useScriptSpeed(usePrompterStore((state) => state.script?.id));
  const hasSections = usePrompterStore(hasHeadings);
  const { fontPt, mirrored } = usePrefsStore((prefs) => prefs.prompter);
  const [{ width }, handleLayout] = useLayoutSize();
  const isNarrow = width < MIN_REGULAR_WIDTH_DP;
  const restartButton = (
    <IconButton
      icon="vertical-align-top"
      label={t('prompter.restart')}
      onPress={() => prompterController.restartScript()}
    />
  );

  return (
    <View style={styles.panel} onLayout={handleLayout}>
      <View style={[styles.group, styles.scriptGroup]}>
        {leading}
        <ScriptTitleButton onPress={() => onOpenSheet('scriptPicker')} />
        {isNarrow && !hasSections && restartButton}
        {hasSections && (
          <IconButton
            icon="format-list-numbered"
            label={t('prompter.sections.title')}
            diameter={40}
            onPress={() => onOpenSheet('sections')}
          />
        )}
        <IconButton
          icon="flip"
          label={t('prompter.mirror')}
          diameter={40}
          isSelected={mirrored}
          onPress={() => prompterController.changePrefs({ mirrored: !mirrored })}
        />
        <IconButton
          icon="more-vert"
          label={t('prompter.options.title')}
          diameter={40}
          onPress={() => onOpenSheet('prompterOptions')}
        />
      </View>
      <View style={[styles.group, styles.playbackGroup]}>
        <PlayPauseButton variant="filled" />
        {!isNarrow && restartButton}
        <Stepper
          value={speedWpm}
          range={SPEED_WPM_RANGE}
          unitLabel={t('prompter.speedUnit')}
          decreaseLabel={t('prompter.slower')}
          increaseLabel={t('prompter.faster')}
          onStep={(stepCount) => prompterController.stepSpeed(stepCount)}
        />
        <View style={styles.divider} />
        <Stepper
          value={fontPt}
          range={FONT_PT_RANGE}
          unitLabel={t('prompter.sizeUnit')}
          decreaseLabel={t('prompter.smaller')}
          increaseLabel={t('prompter.larger')}
          onStep={(stepCount) => prompterController.stepFontSize(stepCount)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The groups share one row where the panel is wide enough.
  panel: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH_DP,
  },
  group: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  scriptGroup: { flexBasis: 310 },
  playbackGroup: { flexBasis: 310 },
  collapsed: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  divider: { width: 1, height: spacing.xl, backgroundColor: liveColors.track },
});
