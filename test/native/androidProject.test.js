import { readNativeShape, readSnapshotShape } from '../support/snapshotShape';

const WIDGET_DIRECTORY = 'android/app/src/main/java/app/colorblocks/planner/widget';

it('declares the same snapshot types in Kotlin and TypeScript', () => {
  const kotlinShape = readNativeShape(
    `${WIDGET_DIRECTORY}/WidgetSnapshot.kt`,
    /data class (\w+)\(([^)]*)\)/g,
  );

  expect(kotlinShape).toEqual(readSnapshotShape());
});
