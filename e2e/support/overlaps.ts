import type { Locator } from '@playwright/test';

import type { Region } from '@/e2e/support/pictures';

/** Controls, status and messages. */
const LABELED_ELEMENTS = '[aria-label]:not([role="img"]), [data-testid="monitor-message"]';

/** The labels of all that overlaps `region` of the element, other than its own content. */
export function findOverlappingLabels(locator: Locator, region: Region = [0, 0, 1, 1]) {
  return locator.evaluate(
    async (target, { region, selector }) => {
      // Unlike a bounding box, `intersectionRect` leaves out what a scroll view clips.
      const entries = await new Promise<IntersectionObserverEntry[]>((resolve) => {
        const observer = new IntersectionObserver(resolve);
        document.querySelectorAll(selector).forEach((element) => observer.observe(element));
      });
      const { x, y, width, height } = target.getBoundingClientRect();
      const overlappingEntries = entries.filter((entry) => {
        const { left, top, right, bottom } = entry.intersectionRect;
        const overlapWidth = Math.min(right, x + width * region[2]) - Math.max(left, x + width * region[0]);
        const overlapHeight = Math.min(bottom, y + height * region[3]) - Math.max(top, y + height * region[1]);
        return overlapWidth >= 1 && overlapHeight >= 1 && !target.contains(entry.target);
      });
      return overlappingEntries.map((entry) => entry.target.ariaLabel ?? entry.target.textContent);
    },
    { region, selector: LABELED_ELEMENTS },
  );
}
