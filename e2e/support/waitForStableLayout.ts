import type { Phone } from '@/e2e/support/Phone';

const STABLE_LAYOUT_MS = 250;
const MAX_LAYOUT_WAIT_MS = 2000;

/** A resize takes several layout passes. A spinner never stops, hence the upper limit. */
export async function waitForStableLayout(phone: Phone) {
  await phone.screen.locator('body').evaluate(
    async (body, [stableMs, maxWaitMs]) => {
      const startMs = performance.now();
      let lastChangeMs = startMs;
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => {
        lastChangeMs = performance.now();
        stableFrameCount = 0;
      });
      observer.observe(body, { subtree: true, childList: true, attributes: true, characterData: true });
      await document.fonts.ready;
      while (stableFrameCount < 5 || performance.now() - lastChangeMs < stableMs) {
        await new Promise(requestAnimationFrame);
        stableFrameCount += 1;
        if (performance.now() - startMs > maxWaitMs) break;
      }
      observer.disconnect();
    },
    [STABLE_LAYOUT_MS, MAX_LAYOUT_WAIT_MS],
  );
}
