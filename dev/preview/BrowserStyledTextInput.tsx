import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

function getPlainText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => (isValidElement<{ children?: ReactNode }>(child) ? getPlainText(child.props.children) : child))
    .join('');
}

/** A textarea neither grows nor holds styled text, so this lays a transparent one over a `Text` that does both. */
export function BrowserStyledTextInput({ children, value, style, ...inputProps }: TextInputProps): ReactElement {
  const caretStyle = { caretColor: inputProps.cursorColor } as TextStyle;
  return (
    <View style={{ flexGrow: StyleSheet.flatten(style)?.flexGrow }}>
      <Text aria-hidden style={[style, styles.paragraphs]}>
        {value ?? children}
        {/* A zero-width space gives an empty last line its height. */}
        {'\u200B'}
      </Text>
      <TextInput
        {...inputProps}
        value={value ?? getPlainText(children)}
        blurOnSubmit={inputProps.submitBehavior === 'submit'}
        style={[style, styles.paragraphs, StyleSheet.absoluteFill, styles.input, caretStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { unicodeBidi: 'plaintext' } as TextStyle,
  input: { color: 'transparent', overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
});
