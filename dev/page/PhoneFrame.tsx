import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SAMPLE_SCRIPTS } from '@/dev/page/sampleScripts';
import { usePictureSource } from '@/dev/page/usePictureSource';
import type { ScreenMetrics } from '@/dev/simulation/screenMetrics';
import { getPhoneWindow, type SimulatedPhone } from '@/dev/simulation/Simulation';

const APP_STATE_LABELS = { background: 'Another app is open', locked: 'The phone is locked' };

interface PhoneFrameProps {
  phone: SimulatedPhone;
  screen: ScreenMetrics;
  scale: number;
}

export function PhoneFrame({ phone, screen, scale }: PhoneFrameProps): ReactNode {
  const { width, height, cornerRadius } = screen;
  const { platform, appState, isKeyboardShown } = useStore(phone.conditions);
  const { runtime, isDimmed } = useStore(phone.appProcess);
  const pictureSourceError = usePictureSource(phone);

  function restartApp(): void {
    getPhoneWindow(phone.id)?.location.replace('/');
  }

  function reinstallApp(): void {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`${phone.id}/`)) localStorage.removeItem(key);
    }
    restartApp();
  }

  return (
    <section className="phone" aria-label={`${phone.id} phone`}>
      <div style={{ width: width * scale, height: height * scale }}>
        <div
          className="screen"
          style={{ width, height, borderRadius: cornerRadius, transform: scale < 1 ? `scale(${scale})` : undefined }}
        >
          <iframe
            key={platform}
            name={phone.id}
            title={`${phone.id} phone`}
            src={window.location.pathname}
            style={{ opacity: isDimmed ? 0.6 : 1 }}
          />
          {isKeyboardShown && <div className="keyboard">Keyboard</div>}
          {appState !== 'foreground' && <div className="screen-cover">{APP_STATE_LABELS[appState]}</div>}
        </div>
      </div>
      <div className="phone-actions">
        {platform === 'android' && <button onClick={() => phone.backPresses.emit()}>Back</button>}
        <button onClick={restartApp}>Restart</button>
        <button onClick={reinstallApp}>Reinstall</button>
        <button onClick={() => runtime?.scriptLibrary.addMissingScripts(SAMPLE_SCRIPTS)}>Sample scripts</button>
      </div>
      {pictureSourceError && <p role="alert">{pictureSourceError}</p>}
    </section>
  );
}
