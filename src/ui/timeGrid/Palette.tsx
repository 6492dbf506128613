import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listActiveActivities } from '../../domain/activities';
import type { Activity } from '../../domain/records';
import { ActivityEditorSheet } from '../activityEditor/ActivityEditorSheet';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { COMPACT_TEXT_SCALE, Text } from '../components/Text';
import { useActivities } from '../hooks/useActivities';
import { useApp, useViewState } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { SHADOWS } from '../theme/theme';

const SWATCH_SIZE = 42;
const EDIT_ACTIONS = [{ name: 'edit', label: 'Edit activity' }];

interface PaletteItemProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  onPress(): void;
  onEdit?(): void;
  children: ReactNode;
}

function PaletteItem({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  onEdit,
  children,
}: PaletteItemProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      accessibilityActions={onEdit && EDIT_ACTIONS}
      className="min-w-[60px] max-w-[84px] items-center gap-0.5 px-1 active:opacity-60"
      onAccessibilityAction={onEdit}
      onLongPress={onEdit}
      onPress={onPress}
    >
      <View className={`rounded-[17px] border-2 p-0.5 ${isSelected ? 'border-text' : 'border-transparent'}`}>
        {children}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        className="max-w-full"
        style={{ fontSize: 11 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The bar of activities below a time grid. It holds the selection that the grid paints with. */
export function Palette() {
  const { stores } = useApp();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const activities = listActiveActivities(useActivities());
  const selectedId = useViewState('selectedActivityId');
  const [editor, setEditor] = useState<{ activity: Activity | null } | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  // A new activity is last and is selected, so it may be outside the viewport.
  const isLastSelected = activities.at(-1)?.id === selectedId;
  useEffect(() => {
    if (isLastSelected) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isLastSelected, selectedId]);

  const openNewActivity = () => setEditor({ activity: null });
  const bottomInset = Math.max(insets.bottom, 10);
  return (
    <>
      <View
        className={`flex-row bg-surface pt-2.5 ${isTablet ? 'mx-4 rounded-sheet pb-2.5' : 'rounded-t-sheet'}`}
        style={[SHADOWS.bar, isTablet ? { marginBottom: bottomInset } : { paddingBottom: bottomInset }]}
      >
        {activities.length === 0 ? (
          <Button label="+ Activity" className="mx-4 my-2 flex-1" onPress={openNewActivity} />
        ) : (
          <>
            <ScrollView
              ref={scrollRef}
              horizontal
              showsHorizontalScrollIndicator={false}
              className="ml-2.5 flex-1"
            >
              {activities.map((activity) => (
                <PaletteItem
                  key={activity.id}
                  label={activity.name}
                  isSelected={activity.id === selectedId}
                  onPress={() =>
                    stores.view.setState({
                      selectedActivityId: activity.id === selectedId ? null : activity.id,
                    })
                  }
                  onEdit={() => setEditor({ activity })}
                >
                  <ActivitySwatch activity={activity} size={SWATCH_SIZE} />
                </PaletteItem>
              ))}
            </ScrollView>
            <View className="mr-2 border-l border-border pl-1">
              <PaletteItem label="Activity" accessibilityLabel="+ Activity" onPress={openNewActivity}>
                <View
                  className="items-center justify-center rounded-control bg-surface-muted"
                  style={{ width: SWATCH_SIZE, height: SWATCH_SIZE }}
                >
                  <Icon icon={Plus} tone="accent" />
                </View>
              </PaletteItem>
            </View>
          </>
        )}
      </View>
      {editor && <ActivityEditorSheet activity={editor.activity} onClose={() => setEditor(null)} />}
    </>
  );
}
