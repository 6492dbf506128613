import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listActiveActivities } from '../../domain/activities';
import type { Activity } from '../../domain/records';
import { ActivityEditorSheet } from '../activityEditor/ActivityEditorSheet';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { useActivities } from '../hooks/useActivities';
import { useLayout } from '../hooks/useLayout';
import { useOverlayStore } from '../overlays/overlayStore';
import { SHADOWS } from '../theme/theme';
import { ActivityStrip } from './ActivityStrip';
import { PaletteItem, SWATCH_SIZE } from './PaletteItem';

const ADD_ITEM_WIDTH = 60;
const MIN_BOTTOM_INSET = 10;

function AddActivityItem({ onPress }: { onPress(): void }) {
  return (
    <View className="mr-1.5 border-l border-border pl-1">
      <PaletteItem label="Activity" accessibilityLabel="+ Activity" width={ADD_ITEM_WIDTH} onPress={onPress}>
        <View
          className="items-center justify-center rounded-control bg-surface-muted"
          style={{ width: SWATCH_SIZE, height: SWATCH_SIZE }}
        >
          <Icon icon={Plus} tone="accent" />
        </View>
      </PaletteItem>
    </View>
  );
}

/** The bar of activities below a time grid. */
export function Palette() {
  const overlayStore = useOverlayStore();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
  const { isTablet } = useLayout();
  const activities = listActiveActivities(useActivities());
  const [editor, setEditor] = useState<{ activity: Activity | null } | null>(null);
  const openNewActivity = () => setEditor({ activity: null });

  useEffect(() => () => overlayStore.setState({ paletteHeight: 0 }), [overlayStore]);

  return (
    <>
      <View
        testID="palette"
        onLayout={(event) => overlayStore.setState({ paletteHeight: event.nativeEvent.layout.height })}
      >
        <View
          className={`flex-row bg-surface pt-2.5 ${isTablet ? 'mx-4 rounded-sheet pb-2.5' : 'rounded-t-sheet'}`}
          style={[SHADOWS.bar, isTablet ? { marginBottom: bottomInset } : { paddingBottom: bottomInset }]}
        >
          {activities.length === 0 ? (
            <Button label="+ Activity" className="mx-4 my-2 flex-1" onPress={openNewActivity} />
          ) : (
            <>
              <ActivityStrip activities={activities} onEdit={(activity) => setEditor({ activity })} />
              <AddActivityItem onPress={openNewActivity} />
            </>
          )}
        </View>
      </View>
      {editor && <ActivityEditorSheet activity={editor.activity} onClose={() => setEditor(null)} />}
    </>
  );
}
