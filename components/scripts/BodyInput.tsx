import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { EditorInput, type EditorInputProps } from '@/components/scripts/EditorInput';
import { useColors } from '@/hooks/useColors';
import type { WordLimit } from '@/services/scriptText/wordCount';
import { fontFamilies, liveColors, spacing } from '@/styles/designTokens';

interface BodyInputProps extends Pick<EditorInputProps, 'ref' | 'onFocus'> {
  body: string;
  /** The word to highlight. The text after it is muted. */
  wordLimit: WordLimit | null;
  /** Returns false to refuse the edit. */
  onChangeBody(body: string): boolean;
  onBlur(): void;
}

export function BodyInput({ body, wordLimit, onChangeBody, ...inputProps }: BodyInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // React Native reverts refused text only for `value`, which excludes styled children. A new key reverts it here.
  const [refusalCount, setRefusalCount] = useState(0);

  function changeText(text: string): void {
    if (onChangeBody(text)) return;
    setRefusalCount(refusalCount + 1);
    // The replaced input loses the focus without a blur event.
    inputProps.onBlur();
  }

  return (
    <EditorInput
      key={refusalCount}
      {...inputProps}
      aria-label={t('editor.body')}
      placeholder={t('editor.bodyPlaceholder')}
      onChangeText={changeText}
      style={styles.body}
    >
      {wordLimit === null ? (
        <Text>{body}</Text>
      ) : (
        <Text>
          {body.slice(0, wordLimit.wordStart)}
          <Text style={styles.lastFreeWord}>{body.slice(wordLimit.wordStart, wordLimit.wordEnd)}</Text>
          <Text style={{ color: colors.onSurfaceMuted }}>{body.slice(wordLimit.wordEnd)}</Text>
        </Text>
      )}
    </EditorInput>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    lineHeight: 28,
  },
  lastFreeWord: { color: liveColors.onAmber, backgroundColor: liveColors.amber },
});
