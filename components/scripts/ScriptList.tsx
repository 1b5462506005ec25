import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams, type RenderItemParams } from 'react-native-draggable-flatlist';

import { ScriptCard } from '@/components/scripts/ScriptCard';
import { useRuntime } from '@/hooks/useRuntime';
import type { Script } from '@/services/scripts/Script';
import { spacing } from '@/styles/designTokens';

/** In screen heights. Only the scripts in this window are counted. */
const RENDER_WINDOW_SIZE = 7;
/** More than the distance that starts a scroll, so that the drag gesture never takes a swipe from the list. */
const DRAG_ACTIVATION_DISTANCE = 16;

interface ScriptListProps {
  scripts: Script[];
  /** False for search results, whose indexes are not those of the library. */
  isReorderable: boolean;
  /** The height of the controls that float over the end of the list. */
  bottomInset: number;
  onOpen(script: Script): void;
  onOpenMenu(script: Script): void;
}

export function ScriptList({ scripts, isReorderable, bottomInset, onOpen, onOpenMenu }: ScriptListProps): ReactElement {
  const { scriptLibrary, platform } = useRuntime();

  const renderCard = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Script>) => (
      <ScriptCard
        script={item}
        isReorderable={isReorderable}
        isDragging={isActive}
        onDragStart={drag}
        onOpen={onOpen}
        onOpenMenu={onOpenMenu}
      />
    ),
    [isReorderable, onOpen, onOpenMenu],
  );

  function finishDrag({ from, to }: DragEndParams<Script>): void {
    if (from !== to) scriptLibrary.moveScript(scripts[from].id, to);
  }

  return (
    <DraggableFlatList
      {...platform.dragListOverrides?.listProps}
      data={scripts}
      keyExtractor={(script) => script.id}
      renderItem={renderCard}
      onDragBegin={() => platform.haptics.playEffect('drag')}
      onPlaceholderIndexChange={() => platform.haptics.playEffect('step')}
      onDragEnd={finishDrag}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
