import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { loadLicenseCatalog, type LicensedLibrary } from '@/components/about/licenseCatalog';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { DirectionView } from '@/components/ui/DirectionView';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/styles/designTokens';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { deviceInfo } = useRuntime().platform;
  const [selectedLibrary, setSelectedLibrary] = useState<LicensedLibrary | null>(null);
  const { libraries, paragraphs } = loadLicenseCatalog();

  return (
    <Screen header={<ScreenHeader title={t('about.licenses')} onBack={goBack} />}>
      <FlatList
        data={libraries.filter(({ platform }) => platform === undefined || platform === deviceInfo.platform)}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        renderItem={({ item }) => (
          <ListRow title={item.name} subtitle={item.license} onPress={() => setSelectedLibrary(item)} />
        )}
      />
      {selectedLibrary && (
        <BottomSheet isOpen title={selectedLibrary.name} onClose={() => setSelectedLibrary(null)}>
          {/* License texts are in English in every language of the app. */}
          <DirectionView direction="ltr" style={styles.licenseText}>
            {selectedLibrary.paragraphIndexes.map((paragraphIndex, rowIndex) => (
              <AppText key={rowIndex} variant="bodySmall" color="onSurfaceVariant" selectable>
                {paragraphs[paragraphIndex]}
              </AppText>
            ))}
          </DirectionView>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  licenseText: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
