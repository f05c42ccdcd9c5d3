import type { Page } from 'playwright-core';
import { SCREEN_SIZES, type ScreenSizeName } from '../../dev/screenSizes';

/** iOS's largest accessibility size. Android's is 2. */
const LARGEST_FONT_SCALE = 3.57;

export interface Variant {
  size: ScreenSizeName;
  colorScheme: 'dark' | 'light';
  fontScale: number;
}

export const VARIANTS = {
  night: { size: 'phone', colorScheme: 'dark', fontScale: 1 },
  day: { size: 'phone', colorScheme: 'light', fontScale: 1 },
  'landscape-night': { size: 'landscape', colorScheme: 'dark', fontScale: 1 },
  'landscape-day': { size: 'landscape', colorScheme: 'light', fontScale: 1 },
  small: { size: 'small', colorScheme: 'dark', fontScale: 1 },
  split: { size: 'split', colorScheme: 'dark', fontScale: 1 },
  tablet: { size: 'tablet', colorScheme: 'dark', fontScale: 1 },
  'tablet-landscape': { size: 'tabletLandscape', colorScheme: 'light', fontScale: 1 },
  'large-text': { size: 'phone', colorScheme: 'dark', fontScale: LARGEST_FONT_SCALE },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  return: Fiber | null;
}

/**
 * Runs in the page. react-native-web has no system text size, so this scales each text as a phone
 * would, reading the element's own limit from its React props.
 */
function applyFontScale(fontScale: number): void {
  document.getElementById('font-scale')?.remove();
  const rules = [...document.querySelectorAll<HTMLElement>('[dir="auto"], span, input')].map(
    (element, index) => {
      let fiber: Fiber | null =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] ?? null;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
        fiber?.memoizedProps ?? {};
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return scale === 1
        ? ''
        : `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'font-scale',
      textContent: rules.join(''),
    }),
  );
}

/** Returns a function that gives `page` a variant's size, safe area, theme and text size. */
export async function createVariantSetter(
  page: Page,
  settle: () => Promise<void>,
): Promise<(variant: Variant) => Promise<void>> {
  const devTools = await page.context().newCDPSession(page);
  return async ({ size, colorScheme, fontScale }) => {
    const { width, height, insets } = SCREEN_SIZES[size];
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await settle();
    await page.evaluate(applyFontScale, fontScale);
    await settle();
  };
}
