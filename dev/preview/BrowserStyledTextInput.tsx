import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

/** It gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';
/** phoneDocument.css gives the bold parts of this text the widths that they have in the textarea. */
const STYLED_TEXT_PROPS = { dataSet: { styledText: true } };

/** A textarea neither grows nor holds styled text, so this lays a transparent one over a `Text` that does both. */
export function BrowserStyledTextInput({
  children,
  value,
  selection,
  style,
  onChangeText,
  ...inputProps
}: TextInputProps): ReactElement {
  const caretStyle = { caretColor: inputProps.cursorColor } as TextStyle;
  const styledText = useRef<Text & HTMLElement>(null);
  // The children are components, so their text is known only after they have rendered.
  const [content, setContent] = useState<Pick<TextInputProps, 'value' | 'selection'>>({ value: '' });

  useLayoutEffect(() => {
    setContent({ value: styledText.current?.textContent.slice(0, -ZERO_WIDTH_SPACE.length), selection });
  }, [children, selection]);

  function changeText(text: string): void {
    // With its old value for one render, the textarea would move the caret to the end.
    setContent({ value: text });
    onChangeText?.(text);
  }

  return (
    <View style={{ flexGrow: StyleSheet.flatten(style)?.flexGrow }}>
      <Text {...STYLED_TEXT_PROPS} ref={styledText} aria-hidden style={[style, styles.paragraphs]}>
        {value ?? children}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        {...inputProps}
        value={value ?? content.value}
        selection={content.selection}
        onChangeText={changeText}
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
