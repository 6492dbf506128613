import { layOutBlockContent } from '../../../src/ui/screens/week/blockContent';

it.each([
  { width: 43, height: 12, expectedParts: [] },
  { width: 43, height: 60, expectedParts: ['icon'] },
  { width: 54, height: 24, expectedParts: ['name'] },
  { width: 54, height: 60, expectedParts: ['icon', 'name'] },
  { width: 72, height: 16, expectedParts: ['name'] },
  { width: 72, height: 60, expectedParts: ['icon', 'name', 'startTime'] },
  { width: 110, height: 24, expectedParts: ['icon', 'name'] },
])('shows $expectedParts in a block of $width x $height', ({ width, height, expectedParts }) => {
  const content = layOutBlockContent({ left: 0, top: 0, width, height });

  expect(['icon', 'name', 'startTime'].filter((part) => content[part])).toEqual(expectedParts);
});
