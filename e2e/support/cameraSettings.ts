import { expect } from '@playwright/test';

import type { Phone } from '@/e2e/support/Phone';
import type { CameraSettings } from '@/services/protocol/cameraSettings';

export function changeSettings(monitor: Phone, changes: Partial<CameraSettings>) {
  return monitor.evaluateRuntime(
    ({ monitorController }, changes) => monitorController.changeSettings(changes),
    changes,
  );
}

/** Fills in and confirms the open name dialog. */
export async function submitLookName(monitor: Phone, name: string) {
  await monitor.screen.getByRole('textbox', { name: 'Name' }).fill(name);
  await monitor.getButton('Save').click();
  await expect(monitor.getButton(name)).toBeVisible();
}

/** Camera settings must be open. */
export async function saveLook(monitor: Phone, name: string) {
  await monitor.waitForDrawnFrames(3);
  await monitor.getButton('Save look').click();
  await submitLookName(monitor, name);
}
