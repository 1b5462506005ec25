import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useInputTheme } from '@/hooks/useInputTheme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

interface ScriptSearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
  onClose(): void;
}

export function ScriptSearchBar({ query, onChangeQuery, onClose }: ScriptSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const inputTheme = useInputTheme();
  useBackHandler(onClose);

  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceContainerHighest }]}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onClose} />
      <TextInput
        {...inputTheme}
        role="searchbox"
        aria-label={t('scripts.search.label')}
        placeholder={t('scripts.search.label')}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[inputTheme.style, styles.input]}
      />
      {query !== '' && <IconButton icon="close" label={t('scripts.search.clear')} onPress={() => onChangeQuery('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fontFamilies.regular,
  },
});
