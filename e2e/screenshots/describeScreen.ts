import { kebabCase } from 'change-case';
import { describe, expect } from 'vitest';

import { test as baseTest } from '../support/fixtures';

const ANIMATION_SETTLE_MS = 500;

/** Playwright context options by variant. SCREENSHOT_VARIANTS selects some, by name. */
const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { viewport: { width: 320, height: 640 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  german: { locale: 'de-DE' },
  'large-text': {},
};

/**
 * A browser has no system font scale, so this doubles every text's size in the page. It is harsher
 * than a phone, where the header's text is capped and layouts follow the scale.
 */
function doubleTextSizes() {
  const elements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')].filter(
    (element) =>
      !element.dataset.isScaled && !/ionicons/i.test(getComputedStyle(element).fontFamily),
  );
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * 2}px`,
      lineHeight: `${parseFloat(lineHeight) * 2}px`,
    };
  });
  for (const [index, element] of elements.entries()) {
    Object.assign(element.style, sizes[index]);
    element.dataset.isScaled = 'true';
  }
}

/**
 * Runs each scenario once a variant. A scenario receives `{ phone, connector, capture }`: an unpaired
 * app, the real connector on the demo database, and `capture(stateName)`.
 */
export function describeScreen(screenName, scenarios) {
  const variantNames = (process.env.SCREENSHOT_VARIANTS ?? 'light,dark').split(',');
  describe.each(variantNames)(`${screenName} (%s)`, (variantName) => {
    for (const [title, runScenario] of Object.entries(scenarios)) {
      baseTest(title, async ({ openPhone, connector }) => {
        expect(Object.keys(VARIANTS)).toContain(variantName);
        const phone = await openPhone({ deviceScaleFactor: 2, ...VARIANTS[variantName] });
        async function capture(stateName) {
          if (variantName === 'large-text') await phone.page.evaluate(doubleTextSizes);
          await phone.page.waitForTimeout(ANIMATION_SETTLE_MS);
          const fileName = kebabCase(`${screenName} ${stateName}`);
          await phone.page.screenshot({ path: `screenshots/${variantName}/${fileName}.png` });
        }
        await runScenario({ phone, connector, capture });
      });
    }
  });
}
