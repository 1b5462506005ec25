import type { Subscribe } from '@/services/events/EventChannel';

export interface AppLifecycle {
  /** True when the app returns to the foreground, and false when it leaves. */
  onForegroundChange: Subscribe<boolean>;
}
