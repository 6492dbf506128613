import { act, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { StyleSheet } from 'react-native';

import { getContrastRatio } from '../../../src/domain/colors';
import { THEMES } from '../../../src/domain/themes';
import { ThemeContext } from '../../../src/ui/theme/theme';
import { NowLineSegment } from '../../../src/ui/timeGrid/NowLine';
import { toMinutes } from '../../support/records';
import { renderDay } from '../../support/renderDay';

const fillArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const colorsArbitrary = fc.constantFrom(...Object.values(THEMES).flatMap(({ light, dark }) => [light, dark]));

it('continues the now line inside the current block', async () => {
  await renderDay({ plans: [['10:00', '11:00']] });

  const blockTop = 4 * 64 + 1;
  const { top } = StyleSheet.flatten(screen.getByTestId('now-line-segment').props.style);
  expect(screen.getByTestId('now-line')).toHaveStyle({ top: blockTop + top });
});

it('draws no now line in a block once the time has left the displayed hours', async () => {
  const { app } = await renderDay({ plans: [['9:00', '12:00']], settings: { visibleEndHour: 11 } });

  for (const time of ['10:50', '11:10']) {
    act(() => app.stores.time.setState({ nowMin: toMinutes(time) }));
  }

  expect(screen.queryByTestId('now-line-segment')).toBeNull();
});

it.each([
  { settings: { visibleStartHour: 12 }, expectedHourCount: 15 },
  { settings: { visibleEndHour: 8 }, expectedHourCount: 5 },
])('extends $settings to the block in progress', async ({ settings, expectedHourCount }) => {
  await renderDay({ plans: [['9:30', '10:45']], settings });

  expect(screen.getByTestId('time-grid')).toHaveStyle({ height: expectedHourCount * 64 });
});

it('keeps the visible hours if they contain the current time', async () => {
  await renderDay({ plans: [['9:30', '10:45']], settings: { visibleStartHour: 10 } });

  expect(screen.getByText('+1 earlier')).toBeOnTheScreen();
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
