import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/styles/designTokens';

/** The enclosing sheet scrolls, so a long list is rendered in pages instead of being virtualized. */
const PAGE_SIZE = 30;

interface ChoiceListProps<Item> {
  items: Item[];
  selectedIndex: number;
  renderRow(item: Item, index: number): ReactElement;
}

/** Starts with one page on each side of the selected row. */
export function ChoiceList<Item>({ items, selectedIndex, renderRow }: ChoiceListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [startIndex, setStartIndex] = useState(Math.max(0, selectedIndex - PAGE_SIZE));
  const [endIndex, setEndIndex] = useState(selectedIndex + PAGE_SIZE);
  const showMore = { variant: 'text', label: t('prompter.picker.showMore') } as const;

  return (
    <View style={styles.list}>
      {startIndex > 0 && <Button {...showMore} onPress={() => setStartIndex(Math.max(0, startIndex - PAGE_SIZE))} />}
      {items.slice(startIndex, endIndex).map((item, index) => renderRow(item, startIndex + index))}
      {endIndex < items.length && <Button {...showMore} onPress={() => setEndIndex(endIndex + PAGE_SIZE)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
});
