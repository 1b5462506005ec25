import { createContext, useEffect, useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalLayer, type ModalContent } from '@/components/ui/ModalLayer';
import { HasOpenModalContext } from '@/hooks/HasOpenModalContext';
import { useRuntime } from '@/hooks/useRuntime';
import { motion } from '@/styles/designTokens';

interface ModalRegistry {
  /** Opens the modal with this `id`, or replaces its content. */
  showModal(id: string, content: ModalContent): void;
  hideModal(id: string): void;
  hasOpenModal(): boolean;
}

interface ModalEntry {
  id: string;
  content: ModalContent;
  isOpen: boolean;
}

export const ModalRegistryContext = createContext<ModalRegistry | null>(null);

function upsertEntry(entries: ModalEntry[], newEntry: ModalEntry): ModalEntry[] {
  if (!entries.some(({ id }) => id === newEntry.id)) return [...entries, newEntry];
  return entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry));
}

/**
 * Draws dialogs and sheets above `children`. React Native's `Modal` is a view controller on iOS, which cannot present
 * a dialog, share sheet or document picker while it is closing.
 */
export function ModalHost({ children }: PropsWithChildren): ReactElement {
  const { clock } = useRuntime().platform;
  const [entries, setEntries] = useState<ModalEntry[]>([]);
  const openIds = useRef(new Set<string>());
  const registry = useMemo<ModalRegistry>(
    () => ({
      showModal(id, content) {
        openIds.current.add(id);
        setEntries((current) => upsertEntry(current, { id, content, isOpen: true }));
      },
      hideModal(id) {
        openIds.current.delete(id);
        setEntries((current) => current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)));
      },
      hasOpenModal: () => openIds.current.size > 0,
    }),
    [],
  );
  const topEntry = entries.findLast(({ isOpen }) => isOpen);
  const closedCount = entries.filter(({ isOpen }) => !isOpen).length;

  // A closed modal stays mounted until its exit animation ends.
  useEffect(() => {
    if (closedCount === 0) return;
    return clock.startTimeout(motion.sheetMs, () => setEntries((current) => current.filter(({ isOpen }) => isOpen)));
  }, [clock, closedCount]);

  return (
    <ModalRegistryContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        <HasOpenModalContext value={registry.hasOpenModal}>{children}</HasOpenModalContext>
      </View>
      {entries.map((entry) => (
        <ModalLayer key={entry.id} {...entry.content} isOpen={entry.isOpen} isOnTop={entry === topEntry} />
      ))}
    </ModalRegistryContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
