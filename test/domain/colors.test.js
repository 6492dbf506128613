import fc from 'fast-check';

import { getContrastRatio, getTextColor, parseColor } from '../../src/domain/colors';
import { THEMES } from '../../src/domain/themes';

const themeVariants = Object.entries(THEMES).flatMap(([themeName, schemes]) =>
  Object.entries(schemes).map(([schemeName, colors]) => ({ name: `${themeName} ${schemeName}`, colors })),
);

const TEXT_ON_BACKGROUND_TOKENS = [
  ...['text', 'textMuted', 'accent', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
];

it.each(themeVariants)('gives every text token of $name a contrast of 4.5:1', ({ colors }) => {
  const failures = TEXT_ON_BACKGROUND_TOKENS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failures).toEqual([]);
});

it('gives text on any activity color a contrast of 4.5:1', () => {
  const fills = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(fills, (fill) => {
      expect(getContrastRatio(fill, getTextColor(fill))).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 5000, examples: [['#777777'], ['#7A7A7A']] },
  );
});

it('computes the WCAG reference ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

it.each(['#abc', 'AABBCC', ' #aabbcc\n', '＃ＡＢＣ'])('parses %j', (text) => {
  expect(parseColor(text)).toBe('#AABBCC');
});

it.each(['', '#ab', '#abcd', 'blue', '#GGGGGG'])('rejects %j', (text) => {
  expect(parseColor(text)).toBeNull();
});
