import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BodyInput } from '@/components/scripts/BodyInput';
import { EditorBanner } from '@/components/scripts/EditorBanner';
import { EditorHeader } from '@/components/scripts/EditorHeader';
import { EditorInput } from '@/components/scripts/EditorInput';
import { EditorToolbar } from '@/components/scripts/EditorToolbar';
import { ScriptNotFoundScreen } from '@/components/scripts/ScriptNotFoundScreen';
import { ScriptSnackbar, type ScriptNotice } from '@/components/scripts/ScriptSnackbar';
import { DirectionView } from '@/components/ui/DirectionView';
import { PinnedBarTheme } from '@/components/ui/PinnedBarTheme';
import { Screen } from '@/components/ui/Screen';
import { useBodyEditing } from '@/hooks/scripts/useBodyEditing';
import { usePrompterDuringEdit } from '@/hooks/scripts/usePrompterDuringEdit';
import { useScriptDraft } from '@/hooks/scripts/useScriptDraft';
import { useShareDocument } from '@/hooks/scripts/useShareDocument';
import { useIsPro } from '@/hooks/useIsPro';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { getTierLimits } from '@/services/billing/proFeatures';
import { createScriptDocument } from '@/services/scripts/scriptTransfer';
import { getTextDirection } from '@/services/scripts/textDirection';
import type { MarkKind } from '@/services/scriptText/markEdits';
import { findWordLimit } from '@/services/scriptText/wordCount';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/styles/designTokens';
import { getFontStyle } from '@/styles/getFontStyle';

const MAX_TITLE_FONT_SCALE = 1.4;

interface ScriptEditorScreenProps {
  /** Null for a new script, which is stored from its first character. */
  initialScriptId: string | null;
  /** The editor then opens at the reading line, and the teleprompter loads the script afterwards. */
  isFromPrompter?: boolean;
}

export function ScriptEditorScreen({ initialScriptId, isFromPrompter = false }: ScriptEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isWiderThanColumn = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const layoutDirection = useLayoutDirection();
  const { prompterWordCount } = getTierLimits(useIsPro());
  const draft = useScriptDraft(initialScriptId);
  const { script, title, body, refusedField, changeTitle } = draft;
  const initialOffset = usePrompterDuringEdit(script, isFromPrompter);
  const editing = useBodyEditing(draft, initialOffset);

  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const bodyInput = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [notice, setNotice] = useState<ScriptNotice | null>(null);
  const shareDocument = useShareDocument(() => setNotice({ kind: 'shareFailed' }));

  if (initialScriptId !== null && !script) return <ScriptNotFoundScreen />;

  const wordLimit = prompterWordCount === null ? null : findWordLimit(body, prompterWordCount);
  const textDirection = body || title ? getTextDirection(body || title) : layoutDirection;
  const focusProps = { onFocus: () => setIsTyping(true), onBlur: () => setIsTyping(false) };

  function stopTyping(): void {
    Keyboard.dismiss();
    setIsTyping(false);
  }

  function toggleMark(kind: MarkKind): void {
    editing.toggleSelectedMark(kind);
    bodyInput.current?.focus();
  }

  function openRehearsal(): void {
    stopTyping();
    if (script) router.navigate(`/rehearse/${script.id}`);
  }

  const header = (
    <EditorHeader
      script={script}
      isTyping={isTyping}
      onStopTyping={stopTyping}
      onShare={(content) => shareDocument(createScriptDocument(content))}
    />
  );

  const footer = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={isWiderThanColumn && styles.roundedFooter}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {notice && (
        <View style={styles.snackbar}>
          <ScriptSnackbar notice={notice} onTimeout={() => setNotice(null)} />
        </View>
      )}
      <EditorBanner refusedField={refusedField} wordLimit={isTyping && isShortScreen ? null : wordLimit} />
      <EditorToolbar script={script} isTyping={isTyping} onToggleMark={toggleMark} onRehearse={openRehearsal} />
    </KeyboardStickyView>
  );

  return (
    <Screen header={header} footer={<PinnedBarTheme>{footer}</PinnedBarTheme>} edges={['top']}>
      <KeyboardAwareScrollView
        ref={scrollView}
        // The footer moves up with the keyboard, with its safe-area padding behind the keys.
        bottomOffset={footerHeight - insets.bottom + spacing.xl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <DirectionView direction={textDirection} style={styles.fill}>
          <EditorInput
            {...focusProps}
            aria-label={t('editor.title')}
            placeholder={t('editor.title')}
            value={title}
            onChangeText={changeTitle}
            autoFocus={initialScriptId === null}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyInput.current?.focus()}
            style={[styles.title, getFontStyle(title || t('editor.title'), 'bold')]}
          />
          <BodyInput
            {...focusProps}
            ref={bodyInput}
            body={body}
            wordLimit={wordLimit}
            initialOffset={initialOffset}
            selection={editing.requestedSelection}
            // `topDp` leaves out the title, whose height keeps a line of context above the caret.
            onMeasureInitialOffset={(topDp) => scrollView.current?.scrollTo({ y: topDp, animated: false })}
            onSelectionChange={editing.handleSelectionChange}
            onChangeBody={editing.handleTextChange}
          />
        </DirectionView>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // No line height, so that the font's own keeps Thai, Hindi and Vietnamese marks whole.
  title: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    fontSize: typography.headline.fontSize,
  },
  roundedFooter: { overflow: 'hidden', borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  snackbar: { padding: spacing.lg },
});
