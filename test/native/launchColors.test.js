import { THEMES } from '../../src/domain/themes';
import { readProjectFile } from '../support/snapshotShape';

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('launches on the Paper background on Android in %s mode', (colorScheme, directory) => {
  const resources = readProjectFile(`android/app/src/main/res/${directory}/colors.xml`);

  expect(resources).toContain(`<color name="background">${THEMES.paper[colorScheme].background}</color>`);
});

it('launches on the Paper background on iOS', () => {
  const { colors } = JSON.parse(
    readProjectFile('ios/ColorBlocks/Images.xcassets/LaunchBackground.colorset/Contents.json'),
  );

  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([THEMES.paper.light.background, THEMES.paper.dark.background]);
});
