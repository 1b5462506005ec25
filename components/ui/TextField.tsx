import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useInputTheme } from '@/hooks/useInputTheme';
import { fontFamilies, radius, spacing } from '@/styles/designTokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
}

export function TextField({ label, errorMessage = null, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const inputTheme = useInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage === null ? validBorderColor : colors.error;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        {...inputTheme}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputTheme.style, styles.input, { borderColor }]}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radius.control,
    fontFamily: fontFamilies.regular,
  },
});
