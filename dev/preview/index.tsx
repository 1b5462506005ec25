import '@/dev/preview/phoneDocument.css';

import { registerRootComponent } from 'expo';

import { App } from '@/components/App';
import { loadFonts } from '@/dev/page/loadFonts';
import { PreviewPage } from '@/dev/page/PreviewPage';
import { createPreviewPlatform } from '@/dev/preview/createPreviewPlatform';
import { PhoneEnvironment } from '@/dev/simulation/PhoneEnvironment';
import { getScreenMetrics } from '@/dev/simulation/screenMetrics';
import { createSimulation, PHONE_IDS, type PhoneId } from '@/dev/simulation/Simulation';
import { createAppRuntime } from '@/services/createAppRuntime';

function startPage(): void {
  window.simulation = createSimulation();
  registerRootComponent(() => <PreviewPage simulation={window.simulation} />);
}

function provideSafeAreaInsets(environment: PhoneEnvironment): void {
  function getInsets(): number[] {
    return getScreenMetrics(environment.conditions, environment.phone.appProcess.getState().isRotationAllowed).insets;
  }
  function applyInsets(insets: number[]): void {
    document.documentElement.style.setProperty('--phone-insets', insets.map((inset) => `${inset}px`).join(' '));
  }
  const onInsetsChange = environment.watchValue(getInsets);
  onInsetsChange(applyInsets);
  applyInsets(getInsets());
}

/** The frames of a page share one browser history, so Back on one phone would undo the other's last navigation. */
function disableBrowserHistory(): void {
  history.pushState = history.replaceState;
  history.go = () => {};
}

function startApp(phoneId: PhoneId): void {
  const environment = new PhoneEnvironment(window.parent.simulation, phoneId);
  const { appProcess } = environment.phone;
  appProcess.setState(appProcess.getInitialState());
  provideSafeAreaInsets(environment);
  disableBrowserHistory();
  const runtime = createAppRuntime(createPreviewPlatform(environment));
  appProcess.setState({ runtime });
  registerRootComponent(() => <App runtime={runtime} />);
}

// The page and its two iframes load this same bundle.
const phoneId = PHONE_IDS.find((id) => id === window.name);
void loadFonts().then(() => (phoneId ? startApp(phoneId) : startPage()));
