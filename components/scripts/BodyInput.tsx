import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { EDITOR_PADDING_DP, EditorInput, type EditorInputProps } from '@/components/scripts/EditorInput';
import { MarkedBody } from '@/components/scripts/MarkedBody';
import type { WordLimit } from '@/services/scriptText/wordCount';
import { fontFamilies, MAX_FONT_SCALE, spacing } from '@/styles/designTokens';

interface BodyInputProps extends Omit<EditorInputProps, 'onBlur'> {
  body: string;
  wordLimit: WordLimit | null;
  /** Where the caret starts. Null opens the editor without a caret. */
  initialOffset: number | null;
  /** Called once, with the distance from the top of the field to the line of `initialOffset`. */
  onMeasureInitialOffset(topDp: number): void;
  /** Returns false to refuse the edit. */
  onChangeBody(body: string): boolean;
  onBlur(): void;
}

export function BodyInput({
  body,
  wordLimit,
  initialOffset,
  onMeasureInitialOffset,
  onChangeBody,
  ...inputProps
}: BodyInputProps): ReactElement {
  const { t } = useTranslation();
  // React Native reverts refused text only for `value`, which excludes styled children. A new key reverts it here.
  const [refusalCount, setRefusalCount] = useState(0);
  const [unmeasuredOffset, setUnmeasuredOffset] = useState(initialOffset);

  function changeText(text: string): void {
    if (onChangeBody(text)) return;
    setRefusalCount(refusalCount + 1);
    // The replaced input loses the focus without a blur event.
    inputProps.onBlur();
  }

  return (
    <View style={styles.fill}>
      {/* A `TextInput` reports no caret coordinates, so an invisible copy of the text above the caret is measured. */}
      {unmeasuredOffset !== null && (
        <Text
          aria-hidden
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onLayout={({ nativeEvent }) => {
            setUnmeasuredOffset(null);
            onMeasureInitialOffset(nativeEvent.layout.height);
          }}
          style={[styles.text, styles.measuredText]}
        >
          <MarkedBody body={body.slice(0, unmeasuredOffset)} wordLimit={null} />
        </Text>
      )}
      <EditorInput
        key={refusalCount}
        {...inputProps}
        aria-label={t('editor.body')}
        placeholder={t('editor.bodyPlaceholder')}
        autoFocus={unmeasuredOffset !== null}
        onChangeText={changeText}
        style={[styles.fill, styles.text, styles.body]}
      >
        <Text>
          <MarkedBody body={body} wordLimit={wordLimit} />
        </Text>
      </EditorInput>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  text: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 28 },
  body: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
  measuredText: { position: 'absolute', start: EDITOR_PADDING_DP, end: EDITOR_PADDING_DP, opacity: 0 },
});
