import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSwitch } from '@/components/prompter/OptionSwitch';
import { PacingOptions } from '@/components/prompter/PacingOptions';
import { UnfilmedOnlyOption } from '@/components/prompter/UnfilmedOnlyOption';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DirectionView } from '@/components/ui/DirectionView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { useLensEdge } from '@/hooks/prompter/useLensEdge';
import { useTimeLeftLabel } from '@/hooks/prompter/useTimeLeftLabel';
import { useRuntime } from '@/hooks/useRuntime';
import { useCameraStore, usePrefsStore, usePrompterStore } from '@/hooks/useStores';
import { LENS_EDGES } from '@/services/preferences/prompterPrefs';
import { spacing } from '@/styles/designTokens';

const LENS_EDGE_LABEL_KEYS = {
  top: 'prompter.options.top',
  bottom: 'prompter.options.bottom',
  left: 'prompter.options.left',
  right: 'prompter.options.right',
} as const;

/** Shows only what applies: Rehearse and beam-splitter mode fill the screen, and a mirrored screen has no recording. */
export function PrompterOptions(): ReactElement {
  const { t } = useTranslation();
  const isRehearsing = usePrompterStore((state) => state.isRehearsing);
  const isCameraMode = useCameraStore((camera) => camera.mode === 'camera');
  const usesBeamSplitter = usePrefsStore((prefs) => prefs.prompter.usesBeamSplitter);

  return (
    <View style={styles.options}>
      <UnfilmedOnlyOption />
      <PacingOptions />
      {!isRehearsing && isCameraMode && <RecordingOption />}
      <BeamSplitterOptions />
      {!isRehearsing && !usesBeamSplitter && <LensEdgeOption />}
      <PositionSlider />
      <Button
        variant="text"
        icon="settings-remote"
        label={t('remote.title')}
        onPress={() => router.navigate('/remote')}
      />
    </View>
  );
}

function LensEdgeOption(): ReactElement {
  const { t } = useTranslation();
  const { lensEdge, setLensEdge } = useLensEdge();
  const options = LENS_EDGES.map((value) => ({ value, label: t(LENS_EDGE_LABEL_KEYS[value]) }));

  return (
    <>
      <AppText variant="label" color="onSurfaceVariant">
        {t('prompter.options.lensEdge')}
      </AppText>
      <DirectionView direction="ltr">
        <SegmentedControl
          label={t('prompter.options.lensEdge')}
          options={options}
          value={lensEdge}
          onChange={setLensEdge}
        />
      </DirectionView>
    </>
  );
}

function RecordingOption(): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const followsRecording = usePrefsStore((prefs) => prefs.prompter.followsRecording);

  return (
    <OptionSwitch
      label={t('prompter.options.followRecording')}
      hint={t('prompter.options.followRecordingHint')}
      value={followsRecording}
      onChange={(value) => prompterController.changePrefs({ followsRecording: value })}
    />
  );
}

function BeamSplitterOptions(): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const { usesBeamSplitter, isFlippedVertically } = usePrefsStore((prefs) => prefs.prompter);

  return (
    <>
      <OptionSwitch
        label={t('prompter.options.beamSplitter')}
        hint={t('prompter.options.beamSplitterHint')}
        value={usesBeamSplitter}
        onChange={(value) => prompterController.setBeamSplitter(value)}
      />
      {usesBeamSplitter && (
        <View style={styles.flips}>
          <OptionSwitch
            label={t('prompter.options.flipVertically')}
            hint={t('prompter.options.flipVerticallyHint')}
            value={isFlippedVertically}
            onChange={() => prompterController.toggleVerticalFlip()}
          />
        </View>
      )}
    </>
  );
}

/** Reaches any part of a long script faster than dragging does. */
function PositionSlider(): ReactElement {
  const { t } = useTranslation();
  const { prompterController } = useRuntime();
  const lineIndex = usePrompterStore((state) => state.lineIndex);
  const lineCount = usePrompterStore((state) => state.layout.lines.length);
  const timeLeft = useTimeLeftLabel();

  return (
    <View>
      <View style={styles.sliderLabels}>
        <AppText variant="label" color="onSurfaceVariant">
          {t('prompter.options.position')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" isTabular>
          {timeLeft}
        </AppText>
      </View>
      <Slider
        label={t('prompter.options.position')}
        value={lineIndex}
        min={0}
        max={lineCount}
        step={1}
        valueText={timeLeft}
        onChange={(value) => prompterController.seekToLine(Math.round(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  flips: { paddingStart: spacing.lg },
  sliderLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: spacing.sm },
});
