import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { ScriptStats } from '@/components/scripts/ScriptStats';
import { FilmedProgress } from '@/components/takes/FilmedProgress';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useMoveActions } from '@/hooks/scripts/useMoveActions';
import { useColors } from '@/hooks/useColors';
import { useRuntime } from '@/hooks/useRuntime';
import { markDirection } from '@/services/i18n/languages';
import type { Script } from '@/services/scripts/Script';
import { createExcerpt } from '@/services/scripts/scriptExcerpts';
import { getTextDirection } from '@/services/scripts/textDirection';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/styles/designTokens';

/** More than two lines hold on a tablet. */
const EXCERPT_LENGTH = 200;

interface ScriptCardProps {
  script: Script;
  isReorderable: boolean;
  isDragging: boolean;
  onDragStart(): void;
  onOpen(script: Script): void;
  onOpenMenu(script: Script): void;
}

export function ScriptCard({
  script,
  isReorderable,
  isDragging,
  onDragStart,
  onOpen,
  onOpenMenu,
}: ScriptCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { dragListOverrides } = useRuntime().platform;
  const moveActions = useMoveActions(script.id);
  const excerpt = createExcerpt(script, EXCERPT_LENGTH);
  const direction = getTextDirection(excerpt || script.title);
  const backgroundColor = isDragging ? colors.surfaceContainerHighest : colors.surfaceContainer;

  // The handle and the menu button lie over the card, because a screen reader cannot reach a button inside a button.
  return (
    <View
      testID={isDragging ? 'dragged-script' : undefined}
      style={[styles.card, { backgroundColor }, isDragging && styles.draggedCard]}
    >
      <PressableSurface
        onPress={() => onOpen(script)}
        onLongPress={isReorderable ? onDragStart : undefined}
        accessibilityActions={isReorderable ? moveActions.map(({ name, label }) => ({ name, label })) : []}
        onAccessibilityAction={(event) =>
          moveActions.find(({ name }) => name === event.nativeEvent.actionName)?.onPress()
        }
        style={[styles.content, isReorderable && styles.contentBesideHandle]}
      >
        <DirectionView direction={direction}>
          <AppText variant="subtitle" numberOfLines={2} testID="script-title">
            {markDirection(script.title, direction)}
          </AppText>
          {excerpt !== '' && (
            <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {markDirection(excerpt, direction)}
            </AppText>
          )}
        </DirectionView>
        <ScriptStats script={script} />
        <FilmedProgress script={script} />
      </PressableSurface>
      {isReorderable && (
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          style={[styles.side, styles.handle, dragListOverrides?.handleStyle]}
        >
          <Icon name="drag-indicator" size={24} color={isDragging ? colors.primary : colors.outline} />
        </Pressable>
      )}
      <View style={[styles.side, styles.menu]}>
        <IconButton
          icon="more-vert"
          label={t('scripts.scriptOptions', { title: script.title })}
          diameter={40}
          onPress={() => onOpenMenu(script)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md, borderRadius: radius.card },
  draggedCard: { transform: [{ scale: 1.03 }], boxShadow: '0 8px 24px rgba(0, 0, 0, 0.24)' },
  content: {
    gap: spacing.xs,
    paddingVertical: 14,
    paddingStart: spacing.lg,
    paddingEnd: MIN_TOUCH_SIZE - spacing.xs,
    borderRadius: radius.card,
  },
  contentBesideHandle: { paddingStart: MIN_TOUCH_SIZE - spacing.sm },
  side: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { start: 0, paddingEnd: spacing.sm },
  menu: { end: 0, pointerEvents: 'box-none' },
});
