import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageCard } from '@/components/monitor/status/MessageCard';
import { MessageRow } from '@/components/monitor/status/MessageRow';
import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/styles/designTokens';

/** Typical heights with their margins. The picture makes room for a message that turns out taller. */
export const MESSAGE_HEIGHTS = { row: 60, card: 110 };
/** A narrower card is much taller than `MESSAGE_HEIGHTS.card`. */
const MIN_CARD_WIDTH = 320;
const MAX_WIDTH = 440;
/** A row this wide has a warning's sentence beside its headline. */
const MAX_WARNING_ROW_WIDTH = 660;

interface MessageStackProps {
  messages: MonitorMessage[];
  maxHeight: number;
  /** Called for a tap on a row. Without it, the row becomes a card. */
  onOpenMessages?(): void;
}

/** The first message or two as cards, or the first as a row. The next appears when a visible one ends. */
export function MessageStack({ messages, maxHeight, onOpenMessages }: MessageStackProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const [openedId, setOpenedId] = useState<string | null>(null);
  const lacksRoomForCard = width > 0 && (width < MIN_CARD_WIDTH || maxHeight < MESSAGE_HEIGHTS.card);
  const visibleCount = maxHeight >= 2 * MESSAGE_HEIGHTS.card ? 2 : 1;

  function renderMessage(message: MonitorMessage): ReactElement {
    const isRow = lacksRoomForCard && message.id !== openedId;
    const maxWidth = isRow && message.headline !== undefined ? MAX_WARNING_ROW_WIDTH : MAX_WIDTH;
    return (
      <View key={message.id} testID="monitor-message" style={[styles.message, { maxWidth }]}>
        {isRow ? (
          <MessageRow
            message={message}
            width={Math.min(width, maxWidth)}
            onOpen={onOpenMessages ?? (() => setOpenedId(message.id))}
          />
        ) : (
          <MessageCard message={message} />
        )}
      </View>
    );
  }

  return (
    <View testID="message-stack" style={styles.stack} onLayout={handleLayout}>
      {messages.slice(0, visibleCount).map(renderMessage)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', pointerEvents: 'box-none' },
  message: { width: '100%', marginVertical: spacing.xs },
});
