import { getContrastRatio } from '../../../src/domain/colors';
import { THEMES } from '../../../src/domain/themes';
import { createPaintLookup } from '../../../src/ui/screens/period/canvas/shapes';

const ALL_THEME_COLORS = Object.values(THEMES).flatMap((theme) => [theme.light, theme.dark]);

it.each(['#000000', '#FFFFFF'])('keeps the text on a dimmed %s readable in every theme', (color) => {
  const ratios = ALL_THEME_COLORS.map((colors) => {
    const { fill, textColor } = createPaintLookup(colors, 'highlighted')({ id: 'dimmed', color });
    return getContrastRatio(fill, textColor);
  });

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
