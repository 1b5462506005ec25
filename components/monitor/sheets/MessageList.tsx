import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageCard } from '@/components/monitor/status/MessageCard';
import { useMonitorMessages } from '@/components/monitor/status/useMonitorMessages';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/styles/designTokens';

/** Every current message in full. None expires or changes its position while the user reads. */
export function MessageList(): ReactElement {
  const { monitorController } = useRuntime();
  const messages = useMonitorMessages();

  useEffect(() => {
    monitorController.setMessagesPaused(true);
    return () => monitorController.setMessagesPaused(false);
  }, [monitorController]);

  return (
    <View style={styles.list}>
      {messages.map((message) => (
        <MessageCard key={message.id} message={message} isNarrow />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
