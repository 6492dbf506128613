import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { StyleSheet } from 'react-native';

import { getContrastRatio } from '../../../src/domain/colors';
import { THEMES } from '../../../src/domain/themes';
import { ThemeContext } from '../../../src/ui/theme/theme';
import { NowLineSegment } from '../../../src/ui/timeGrid/NowLine';
import { renderDay } from '../../support/renderDay';

const fillArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const colorsArbitrary = fc.constantFrom(...Object.values(THEMES).flatMap(({ light, dark }) => [light, dark]));

it('continues the now line inside the current block', async () => {
  await renderDay({ plans: [['10:00', '11:00']] });

  const blockTop = 4 * 64 + 1;
  const { top } = StyleSheet.flatten(screen.getByTestId('now-line-segment').props.style);
  expect(screen.getByTestId('now-line')).toHaveStyle({ top: blockTop + top });
});

it('draws no now line in a block whose current part is outside the displayed hours', async () => {
  await renderDay({ plans: [['9:00', '11:00']], settings: { visibleEndHour: 10 } });

  expect(screen.queryByTestId('now-line-segment')).toBeNull();
});

it('contrasts with any fill in any theme', () => {
  fc.assert(
    fc.property(fillArbitrary, colorsArbitrary, (fill, colors) => {
      render(
        <ThemeContext value={{ colors }}>
          <NowLineSegment y={0} fill={fill} />
        </ThemeContext>,
      );

      const { backgroundColor } = StyleSheet.flatten(screen.getByTestId('now-line-segment').props.style);
      expect(getContrastRatio(backgroundColor, fill)).toBeGreaterThanOrEqual(2.5);
    }),
  );
});
