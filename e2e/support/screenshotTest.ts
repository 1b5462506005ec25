import type { PhoneConditions } from '@/dev/simulation/conditions';
import type { Phone } from '@/e2e/support/Phone';
import { test as previewTest } from '@/e2e/support/test';
import { waitForStableLayout } from '@/e2e/support/waitForStableLayout';

export { expect } from '@playwright/test';

interface Appearance extends Pick<PhoneConditions, 'screenSize' | 'orientation'> {
  colorScheme: 'light' | 'dark';
  language: string | null;
}

const VARIANTS: Record<string, Partial<Appearance>> = {
  light: {},
  dark: { colorScheme: 'dark' },
  german: { language: 'de' },
  arabic: { language: 'ar' },
  small: { screenSize: 'small' },
  smallGerman: { screenSize: 'small', language: 'de' },
  landscape: { orientation: 'landscape' },
  smallLandscape: { screenSize: 'small', orientation: 'landscape' },
  tablet: { screenSize: 'tablet' },
};

function getSelectedVariantNames() {
  const allNames = Object.keys(VARIANTS);
  const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? allNames;
  const unknownName = names.find((name) => !allNames.includes(name));
  if (unknownName !== undefined) throw new Error(`SCREENSHOT_VARIANTS has "${unknownName}"; expected ${allNames}`);
  return names;
}

async function getAppearance(phone: Phone): Promise<Appearance> {
  const { screenSize, orientation } = await phone.getConditions();
  const language = await phone.evaluateRuntime(({ stores }) => stores.prefs.getState().app.language);
  return { screenSize, orientation, language, colorScheme: 'light' };
}

async function applyAppearance(phone: Phone, { colorScheme, language, ...conditions }: Appearance) {
  await phone.page.emulateMedia({ colorScheme });
  await phone.setConditions(conditions);
  // Bypass storage, which the state being captured may have made fail.
  await phone.evaluateRuntime(
    ({ stores }, language) => stores.prefs.setState(({ app }) => ({ app: { ...app, language } })),
    language,
  );
  await waitForStableLayout(phone);
}

function isRotationAllowed(phone: Phone) {
  return phone.page.evaluate((id) => window.simulation.phones[id].appProcess.getState().isRotationAllowed, phone.id);
}

export const test = previewTest.extend<{ captureState: (phone: Phone, name: string) => Promise<void> }>({
  /** Saves screenshots/<variant>/<name>.png for each variant. The clock is paused meanwhile, so a notice stays. */
  captureState: async ({ preview }, provide) => {
    await provide(async (phone, name) => {
      await preview.setClockPaused(true);
      const originalAppearance = await getAppearance(phone);
      for (const variantName of getSelectedVariantNames()) {
        const variant = VARIANTS[variantName];
        if (variant.orientation && !(await isRotationAllowed(phone))) continue;
        await applyAppearance(phone, { ...originalAppearance, ...variant });
        const screenWithKeyboard = phone.frame.locator('..');
        await screenWithKeyboard.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      }
      await applyAppearance(phone, originalAppearance);
      await preview.setClockPaused(false);
    });
  },
});
