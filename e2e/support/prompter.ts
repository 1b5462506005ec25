import { expect } from '@playwright/test';

import type { Phone } from '@/e2e/support/Phone';
import type { PrompterPrefs } from '@/services/preferences/prompterPrefs';

export function selectNewScript(phone: Phone, body: string, prefs: Partial<PrompterPrefs> = {}) {
  return phone.evaluateRuntime(
    ({ scriptLibrary, prompterController }, { body, prefs }) => {
      const lastScriptId = scriptLibrary.createScript({ title: 'Draft', body });
      prompterController.changePrefs({ lastScriptId, ...prefs });
    },
    { body, prefs },
  );
}

export async function rehearseScript(phone: Phone, body: string, prefs?: Partial<PrompterPrefs>) {
  await phone.setConditions({ ownedProduct: 'lifetime' });
  await selectNewScript(phone, body, prefs);
  await phone.openTab('Scripts');
  await phone.getText('Draft').click();
  await phone.getButton('Rehearse').click();
  await expect(phone.getButton('Play script')).toBeVisible();
}

/** The text that is drawn level with the marker, or null while a line is moving there. */
export function getDrawnReadingLine(phone: Phone) {
  return phone.screen.getByTestId('script-viewport').evaluate((viewport) => {
    const getCenterY = (element) => element.getBoundingClientRect().top + element.getBoundingClientRect().height / 2;
    const markerY = getCenterY(viewport.querySelector('[data-testid="reading-marker"]'));
    const lines = [...viewport.querySelectorAll('[data-testid="script-line"]')];
    return lines.find((line) => Math.abs(getCenterY(line) - markerY) < 2)?.textContent.slice(1) ?? null;
  });
}
