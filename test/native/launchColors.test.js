import { THEME_NAMES, THEMES } from '../../src/domain/themes';
import { readProjectFile } from '../support/snapshotShape';

const ANDROID_DIRECTORY = 'android/app/src/main';

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  const theme = THEMES[themeName];

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('has its %s background in the Android resources', (colorScheme, directory) => {
    const resources = readProjectFile(`${ANDROID_DIRECTORY}/res/${directory}/colors.xml`);

    expect(resources).toContain(
      `<color name="${themeName}_background">${theme[colorScheme].background}</color>`,
    );
  });

  it('has the same background in its Android launch style and its window', () => {
    const source = readProjectFile(`${ANDROID_DIRECTORY}/java/app/colorblocks/planner/LaunchAppearance.kt`);
    const styles = readProjectFile(`${ANDROID_DIRECTORY}/res/values/styles.xml`);

    const [, styleName] = source.match(`R.style.(\\w+), R.color.${themeName}_background`);
    const [, colorName] = styles.match(`<style name="${styleName}"[^]*?windowBackground">@color/(\\w+)`);

    expect(colorName).toBe(`${themeName}_background`);
  });

  it('has its backgrounds in the iOS asset catalog', () => {
    const assetName = `${themeName[0].toUpperCase()}${themeName.slice(1)}Background`;
    const { colors } = JSON.parse(
      readProjectFile(`ios/ColorBlocks/Images.xcassets/${assetName}.colorset/Contents.json`),
    );

    const hexColors = colors
      .map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

    expect(hexColors).toEqual([theme.light.background, theme.dark.background]);
  });
});
