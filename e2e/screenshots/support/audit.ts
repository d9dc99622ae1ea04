import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** Covers contrast, roles, and controls without a name. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode opens no second page. It only skips cross-origin frames, and there are none.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => {
    const html = nodes[0]?.html.replaceAll(/ (class|style)="[^"]*"/g, '');
    return `${id} on ${nodes.length} elements, such as ${html}: ${nodes[0]?.failureSummary}`;
  });
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        if (!control.checkVisibility() || control.closest('[aria-hidden=true], [inert]')) return [];
        const hitSlop = Number(getNativeProp(control, 'hitSlop') ?? 0);
        const { width, height } = control.getBoundingClientRect();
        const size = Math.round(Math.min(width, height) + 2 * hitSlop);
        const name = control.ariaLabel ?? control.textContent;
        return size < minSize ? [`the target of "${name}" measures ${size} points`] : [];
      }),
    MIN_TOUCH_TARGET,
  );
}

/** Finds text that crosses a side of the viewport, outside a map or a horizontal scroll view. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.locator('body *').evaluateAll((elements) => {
    const isPannable = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        getComputedStyle(element).touchAction === 'none' ||
        isPannable(element.parentElement));

    return elements.flatMap((element) => {
      if (element.childElementCount > 0 || !element.textContent) return [];
      if (element.closest('[aria-hidden=true]')) return [];
      const { left, right } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > innerWidth + 1;
      return isOutside && !isPannable(element) ? [`"${element.textContent}" overflows`] : [];
    });
  });
}
