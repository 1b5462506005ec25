import type { ServiceContext } from '@/services/platform/ServiceContext';
import type { PrompterState } from '@/services/prompter/prompterStore';
import type { ScriptsState } from '@/services/scripts/scriptsStore';
import type { SessionStates } from '@/services/session/RoleContext';

export type PrompterContext = ServiceContext<SessionStates & { prompter: PrompterState; scripts: ScriptsState }>;
