import { screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { MAX_HOUR_HEIGHT } from '../../../src/domain/settings';
import { renderDay } from '../../support/renderDay';

const PIXEL_RATIO = 2.625;

function listLabelTexts() {
  return screen.getAllByText(/^\d+:00( \d+:00)*$/, { includeHiddenElements: true });
}

/** Returns the center of each label in pixels, with Android's rounding of the line height. */
function listLabelCenters() {
  return listLabelTexts().flatMap(({ props }) => {
    const { top, lineHeight } = StyleSheet.flatten(props.style);
    const linePixels = Math.ceil(lineHeight * PIXEL_RATIO);
    return props.children.split('\n').map((_, index) => top * PIXEL_RATIO + (index + 0.5) * linePixels);
  });
}

afterEach(() => jest.restoreAllMocks());

it('labels each displayed hour once when the labels span several texts', async () => {
  await renderDay({ settings: { hourHeight: MAX_HOUR_HEIGHT, visibleStartHour: 0 } });

  expect(listLabelTexts().flatMap(({ props }) => props.children.split('\n'))).toEqual(
    Array.from({ length: 25 }, (_, hour) => `${hour}:00`),
  );
});

it.each([33, 84, 239])('centers each label on its hour at an hour height of %d', async (hourHeight) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(PIXEL_RATIO);
  await renderDay({ settings: { hourHeight } });

  const gridPixels = screen.getByTestId('time-grid').props.style.height * PIXEL_RATIO;
  expect(listLabelCenters()).toEqual(
    Array.from({ length: 19 }, (_, index) => expect.closeTo((gridPixels * index) / 18)),
  );
});
