import { intlWordBreaker } from '@/dev/device/intlWordBreaker';
import { createAppStores } from '@/services/createAppStores';
import { EventChannel } from '@/services/events/EventChannel';
import { Preferences } from '@/services/preferences/Preferences';
import { PrompterController } from '@/services/prompter/PrompterController';
import { FakeClock } from '@/test/FakeClock';
import { MemoryStorage } from '@/test/MemoryStorage';

/** A teleprompter without a camera, not yet open. Each of `bodies` is a script, with the id "script0" and so on. */
export function createTestPrompter({ bodies, isPro = true, prefs = {}, clock = new FakeClock() }) {
  const keys = new EventChannel();
  const foreground = new EventChannel();
  const keepAwakeTags = new Set();
  const platform = {
    clock,
    storage: new MemoryStorage(),
    wordBreaker: intlWordBreaker,
    hardwareKeys: { onKeyPress: keys.subscribe },
    appLifecycle: { onForegroundChange: foreground.subscribe },
    display: {
      setKeepAwake: async (tag, isEnabled) => (isEnabled ? keepAwakeTags.add(tag) : keepAwakeTags.delete(tag)),
    },
  };
  const stores = createAppStores({ id: '7b0e1c52-5d1b-4a4e-9c59-0d6f6f3f2a11', name: 'Monitor' });
  const context = { platform, stores };
  const controller = new PrompterController(context, stores.prompter, new Preferences(context, stores.prefs));
  stores.entitlement.setState({ pro: isPro });
  stores.scripts.setState({ scripts: bodies.map((body, index) => ({ id: `script${index}`, title: 'Script', body })) });
  controller.changePrefs(prefs);
  return { context, controller, stores, clock, keys, foreground, keepAwakeTags, getState: stores.prompter.getState };
}
