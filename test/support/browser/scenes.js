import { THEME_NAMES } from '../../../src/domain/themes';
import { openPreview, test, waitForAnimations } from './preview';

const themeVariants = THEME_NAMES.flatMap((theme) =>
  ['light', 'dark'].map((appearance) => [`${theme}-${appearance}`, { settings: { theme, appearance } }]),
);

const VARIANTS = {
  ...Object.fromEntries(themeVariants),
  small: { viewport: { width: 320, height: 568 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  'split-view': { viewport: { width: 375, height: 820 } },
  'large-text': { parameters: { fontScale: '2' } },
  '12-hour': { parameters: { hourCycle: '12' } },
};

const variantNames = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/**
 * Defines one screenshot per variant, saved as output/screenshots/<variant>/<name>.png.
 * `prepare(page)` brings the preview, opened with `parameters`, into the state.
 */
export function defineScene(name, parameters, prepare = async () => {}) {
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    test(`${name} ${variantName}`, async ({ page }) => {
      if (variant.viewport) {
        await page.setViewportSize(variant.viewport);
      }
      const settings = { ...parameters.settings, ...variant.settings };
      await openPreview(page, { ...parameters, ...variant.parameters, settings });
      await prepare(page);
      await waitForAnimations(page);
      await page.screenshot({ path: `output/screenshots/${variantName}/${name}.png` });
    });
  }
}
