import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useColors } from '@/hooks/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { getLanguageName, LANGUAGES, type LanguageCode } from '@/services/i18n/languages';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** It opens in place, because a second sheet would cover Stop. */
export function SpokenLanguagePicker({ languageCode }: { languageCode: LanguageCode }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { prompterController } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(code: LanguageCode): void {
    setIsOpen(false);
    prompterController.setSpokenLanguage(code);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainerHighest }]}>
      <ListRow
        icon="record-voice-over"
        title={t('prompter.voice.language')}
        value={getLanguageName(languageCode)}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} color={colors.onSurfaceVariant} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View role="radiogroup" aria-label={t('prompter.voice.language')} style={styles.languages}>
          {LANGUAGES.map(({ code, nativeName }) => (
            <PressableSurface
              key={code}
              role="radio"
              aria-checked={code === languageCode}
              onPress={() => selectLanguage(code)}
              style={[styles.language, code === languageCode && { backgroundColor: colors.primaryContainer }]}
            >
              <AppText variant="bodySmall" style={styles.name}>
                {nativeName}
              </AppText>
              {code === languageCode && <Icon name="check" size={18} color={colors.onPrimaryContainer} />}
            </PressableSurface>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, overflow: 'hidden' },
  languages: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, paddingTop: 0 },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '50%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: spacing.sm,
  },
  name: { flexShrink: 1 },
});
