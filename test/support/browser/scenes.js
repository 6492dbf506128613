import { THEME_NAMES } from '../../../src/domain/themes';
import { openPreview, test, waitForAnimations } from './preview';

const THEME_VARIANTS = THEME_NAMES.flatMap((theme) =>
  ['light', 'dark'].map((appearance) => ({
    name: `${theme}-${appearance}`,
    settings: { theme, appearance },
  })),
);

const DEVICE_VARIANTS = [
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'tablet-landscape', viewport: { width: 1180, height: 820 } },
  { name: 'tablet-portrait', viewport: { width: 820, height: 1180 } },
  { name: 'split-view', viewport: { width: 375, height: 820 } },
  { name: 'large-text', parameters: { fontScale: '2' } },
  { name: '12-hour', parameters: { hourCycle: '12' } },
];

function isRequested(variant) {
  return process.env.VARIANTS?.split(',').includes(variant.name) ?? true;
}

/** Keeps a toast on the screen for all themes. Timer ids are consecutive integers. */
function cancelTimers(page) {
  return page.evaluate(() => {
    for (let timerId = setTimeout(() => {}); timerId > 0; timerId--) {
      clearTimeout(timerId);
    }
  });
}

async function saveScreenshot(page, variant, sceneName) {
  await waitForAnimations(page);
  await page.screenshot({ path: `output/screenshots/${variant.name}/${sceneName}.png` });
}

/**
 * Defines one screenshot per variant, saved as output/screenshots/<variant>/<name>.png.
 * `prepare(page)` brings the preview, opened with `parameters`, into the state.
 */
export function defineScene(name, parameters, prepare = async () => {}) {
  const themeVariants = THEME_VARIANTS.filter(isRequested);
  if (themeVariants.length > 0) {
    test(`${name} themes`, async ({ page }) => {
      await openPreview(page, parameters);
      await prepare(page);
      await waitForAnimations(page);
      await cancelTimers(page);
      for (const variant of themeVariants) {
        await page.evaluate((settings) => window.previewSettings.setState(settings), variant.settings);
        await saveScreenshot(page, variant, name);
      }
    });
  }

  for (const variant of DEVICE_VARIANTS.filter(isRequested)) {
    test(`${name} ${variant.name}`, async ({ page }) => {
      if (variant.viewport) {
        await page.setViewportSize(variant.viewport);
      }
      await openPreview(page, { ...parameters, ...variant.parameters });
      await prepare(page);
      await saveScreenshot(page, variant, name);
    });
  }
}
