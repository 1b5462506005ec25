import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useInputTheme } from '@/hooks/useInputTheme';
import { useRuntime } from '@/hooks/useRuntime';

export const EDITOR_PADDING_DP = 20;

export interface EditorInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless field that grows with its text. The editor's scroll view scrolls it. */
export function EditorInput({ style, ...inputProps }: EditorInputProps): ReactElement {
  const { StyledTextInput = TextInput } = useRuntime().platform;
  const colors = useColors();
  const inputTheme = useInputTheme();

  return (
    <StyledTextInput
      {...inputTheme}
      {...inputProps}
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.onSurfaceMuted}
      style={[inputTheme.style, styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: EDITOR_PADDING_DP, textAlignVertical: 'top' },
});
