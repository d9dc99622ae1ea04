import type { Page } from '@playwright/test';

declare global {
  function getNativeProp(element: Element, name: string): unknown;
}

/**
 * Defines `getNativeProp` in the page. React Native Web drops `hitSlop` and the font scaling props,
 * so they are read from the components that rendered the element.
 */
export async function installNativePropReader(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.getNativeProp = (element, name) => {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1]
        .return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        if (fiber.memoizedProps?.[name] !== undefined) return fiber.memoizedProps[name];
      }
    };
  });
}

/** Enlarges the rendered text as a phone's text size setting does. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page
    .locator('[dir=auto], [dir=auto] span, input, textarea')
    .evaluateAll((elements, scale) => {
      const sizes = elements
        .filter((element) => getNativeProp(element, 'allowFontScaling') !== false)
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize, lineHeight };
        });
      for (const { element, fontSize, lineHeight } of sizes) {
        const factor = Math.min(
          scale,
          Number(getNativeProp(element, 'maxFontSizeMultiplier') ?? scale),
        );
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }, fontScale);
}
