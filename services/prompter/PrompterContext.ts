import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrompterState } from '@/services/prompter/prompterStore';
import type { ScriptsState } from '@/services/scripts/scriptsStore';
import type { SessionStates } from '@/services/session/RoleContext';
import type { TakesState } from '@/services/takes/takesStore';

export type PrompterContext = ServiceContext<
  SessionStates & { prompter: PrompterState; scripts: ScriptsState; takes: TakesState }
>;
