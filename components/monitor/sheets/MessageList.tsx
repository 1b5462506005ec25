import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageCard } from '@/components/monitor/status/MessageCard';
import { useMonitorMessages } from '@/components/monitor/status/useMonitorMessages';
import type { Action } from '@/components/ui/Button';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/styles/designTokens';

/** Every current message in full. None expires or changes its position while the user reads. */
export function MessageList({ onDone }: { onDone(): void }): ReactElement {
  const { monitorController } = useRuntime();
  const messages = useMonitorMessages();

  useEffect(() => {
    monitorController.setMessagesPaused(true);
    return () => monitorController.setMessagesPaused(false);
  }, [monitorController]);

  function createClosingAction(action: Action): Action {
    function handlePress(): void {
      onDone();
      action.onPress();
    }
    return { ...action, onPress: handlePress };
  }

  return (
    <View style={styles.list}>
      {messages.map((message) => (
        <MessageCard
          key={message.id}
          message={{ ...message, action: message.action && createClosingAction(message.action) }}
          isNarrow
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
