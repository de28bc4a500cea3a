import { AxeBuilder } from '@axe-core/playwright';

import { test } from './support/fakeMicrophone';
import { expect } from './support/fixtures';
import { SETTLE_MS, TOUR_ERROR_PATTERNS, TOURS } from './support/tours';

const VARIANTS = {
  'small and light': { viewport: { width: 320, height: 568 } },
  dark: { colorScheme: 'dark' },
};

/** Runs in the page. */
function findSmallTargets() {
  const controls = document.querySelectorAll(
    'button, a, input, textarea, [role="radio"], [role="switch"], [role="checkbox"], [role="link"]',
  );
  return [...controls]
    .filter(
      (control) =>
        control.offsetWidth > 0 && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => `Target under 44 points: ${control.ariaLabel ?? control.textContent}`);
}

/** Runs in the page. */
function findUntaggedChinese() {
  return [...document.querySelectorAll('body *')]
    .filter((element) => !element.closest('[lang="zh-CN"]'))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && /\p{Script=Han}/u.test(node.textContent))
    .map((node) => `Chinese without a language tag: ${node.textContent}`);
}

async function findProblems(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return [
    ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class=".*?"/g, '')}`),
    ...(await page.evaluate(findSmallTargets)),
    ...(await page.evaluate(findUntaggedChinese)),
  ];
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test.describe(() => {
      test.use({ ...variant, expectedErrorPattern: TOUR_ERROR_PATTERNS[tourName] });

      test(`every ${tourName} state is accessible, ${variantName}`, async ({ page }) => {
        const problems = [];
        await runTour(page, async (stateName) => {
          await page.waitForTimeout(SETTLE_MS);
          problems.push(...(await findProblems(page)).map((problem) => `${stateName}: ${problem}`));
        });
        expect(problems).toEqual([]);
      });
    });
  }
}
