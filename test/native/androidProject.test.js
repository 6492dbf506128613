import { ACTIVITY_ICONS } from '../../src/ui/theme/activityIcons';
import { readNativeShape, readProjectFile, readSnapshotShape } from '../support/snapshotShape';

const WIDGET_DIRECTORY = 'android/app/src/main/java/app/colorblocks/planner/widget';

it('declares the same snapshot types in Kotlin and TypeScript', () => {
  const kotlinShape = readNativeShape(
    `${WIDGET_DIRECTORY}/WidgetSnapshot.kt`,
    /data class (\w+)\(([^)]*)\)/g,
  );

  expect(kotlinShape).toEqual(readSnapshotShape());
});

it('has a widget drawable for every activity icon', () => {
  const source = readProjectFile(`${WIDGET_DIRECTORY}/ActivityIcons.kt`);

  const iconNames = [...source.matchAll(/"(.+)" to R\.drawable/g)].map(([, name]) => name);

  expect(iconNames).toEqual([...ACTIVITY_ICONS.keys()].sort());
});
