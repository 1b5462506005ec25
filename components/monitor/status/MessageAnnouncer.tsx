import type { ReactElement } from 'react';

import type { MonitorMessage } from '@/components/monitor/status/useMonitorMessages';
import { useAnnouncement } from '@/hooks/useAnnouncement';

function Announcement({ text }: { text: string }): null {
  useAnnouncement(text);
  return null;
}

/** Has the screen reader speak each message once. Its card or row cannot, because a layout change remounts it. */
export function MessageAnnouncer({ messages }: { messages: MonitorMessage[] }): ReactElement[] {
  return messages.map(({ id, message }) => <Announcement key={id} text={message} />);
}
