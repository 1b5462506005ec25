import { shallow } from 'zustand/vanilla/shallow';

import type { SettingsCoalescer, SettingsRequest } from '@/services/monitor/SettingsCoalescer';
import { isTakeUnderway } from '@/services/session/cameraStore';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext } from '@/services/session/RoleContext';

/** Holds the settings request that a lost link left unanswered, until the monitor has rejoined a session. */
export class SettingsRetry {
  private request: (SettingsRequest & { sessionId: string | null }) | null = null;

  constructor(
    private readonly context: RoleContext,
    private readonly notices: NoticeQueue,
  ) {}

  storeRequest(request: SettingsRequest): void {
    this.request = { ...request, sessionId: this.context.stores.connection.getState().sessionId };
  }

  /**
   * Sends the request again only between the takes of its own session, because a late change would be visible in a
   * running take. Otherwise it tells the user, unless the camera has the requested values.
   */
  retryRequest(coalescer: SettingsCoalescer): void {
    if (this.request === null) return;
    const { changes, onAccepted, sessionId } = this.request;
    this.request = null;

    const camera = this.context.stores.camera.getState();
    const isSameSession = sessionId === this.context.stores.connection.getState().sessionId;
    if (isSameSession && !isTakeUnderway(camera)) return coalescer.changeSettings(changes, onAccepted);

    const isApplied = shallow(camera.settings, { ...camera.settings, ...changes });
    if (!isApplied) this.notices.addNotice({ kind: 'settingsUnconfirmed' });
  }
}
