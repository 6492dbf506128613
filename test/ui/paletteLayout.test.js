import { getItemWidth } from '../../src/ui/palette/paletteLayout';

const MIN_ITEM_WIDTH = 62;

it.each([241, 281, 296, 311, 351])('shows a part of the last item in a viewport of %i points', (width) => {
  const visibleCount = width / getItemWidth(20, width, MIN_ITEM_WIDTH);

  expect(visibleCount % 1).toBeCloseTo(0.7);
});

it('shows every item if all fit at the minimum width', () => {
  expect(getItemWidth(5, 320, MIN_ITEM_WIDTH)).toBe(64);
});

it('limits the width of a few items', () => {
  expect(getItemWidth(2, 320, MIN_ITEM_WIDTH)).toBe(84);
});

it('returns the minimum width before the viewport is measured', () => {
  expect(getItemWidth(5, 0, MIN_ITEM_WIDTH)).toBe(MIN_ITEM_WIDTH);
});
