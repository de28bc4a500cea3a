import path from 'node:path';

import { test } from '../browser/support/fakeMicrophone';
import { SETTLE_MS, TOUR_ERROR_PATTERNS, TOURS } from '../browser/support/tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/**
 * Runs in the page. A browser has no system text size, so this scales each text as a phone would,
 * up to the limit in its React props.
 */
function applyFontScale(fontScale) {
  function findScaleLimit(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const animation of document.getAnimations())
    if (animation.id === 'fontScale') animation.cancel();
  for (const element of document.querySelectorAll('[dir="auto"], div[lang][dir]')) {
    const scale = Math.min(fontScale, findScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    element.animate([scaled], { id: 'fontScale', fill: 'forwards' });
  }
}

/** Runs in the page. Makes every `useWindowDimensions` report `fontScale`, which a browser fixes at 1. */
function reportFontScale(fontScale) {
  function visitFibers(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale)
          hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
      }
      visitFibers(fiber.child);
    }
  }

  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  visitFibers(root[containerKey].stateNode.current);
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test.describe(() => {
    test.use({ expectedErrorPattern: TOUR_ERROR_PATTERNS[tourName] });

    test(tourName, async ({ page }, { project }) => {
      let stateCount = 0;
      await runTour(page, async (stateName) => {
        await page.waitForTimeout(SETTLE_MS);
        if (project.metadata.fontScale) {
          await page.evaluate(reportFontScale, project.metadata.fontScale);
          await page.waitForTimeout(SETTLE_MS / 2);
          await page.evaluate(applyFontScale, project.metadata.fontScale);
          await page.waitForTimeout(SETTLE_MS / 2);
        }
        const fileName = `${tourName}-${String(++stateCount).padStart(2, '0')}-${stateName}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
      });
    });
  });
}
