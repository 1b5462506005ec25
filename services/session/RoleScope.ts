import type { StoreApi } from 'zustand/vanilla';

import { CleanupList } from '@/services/events/CleanupList';
import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { NoticeQueue } from '@/services/session/NoticeQueue';
import type { RoleContext, SessionStates } from '@/services/session/RoleContext';
import { startRoleEffects } from '@/services/session/startRoleEffects';
import { createScopedWriter, type StoreWriter } from '@/services/state/storeAccess';

/** The lifetime of one role: its services' context, and their right to write stores. */
export class RoleScope<ExtraStates> {
  readonly context: RoleContext<ExtraStates>;
  private readonly writerCleanup = new CleanupList();

  constructor(
    context: ServiceContext<SessionStates & ExtraStates>,
    private readonly notices: NoticeQueue,
  ) {
    this.context = { ...context, cleanup: new CleanupList() };
    startRoleEffects(this.context, notices);
  }

  createWriter<State>(store: StoreApi<State>): StoreWriter<State> {
    return createScopedWriter(store, this.writerCleanup);
  }

  /** Stops the services first, so that none of them reacts to the reset of the stores. */
  dispose(): void {
    this.context.cleanup.runAll();
    this.writerCleanup.runAll();
    this.notices.keepOnlyHomeNotices();
  }
}
