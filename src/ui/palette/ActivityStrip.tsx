import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Activity } from '../../domain/records';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { EdgeFade } from '../components/EdgeFade';
import { COMPACT_TEXT_SCALE } from '../components/Text';
import { useApp, useViewState } from '../hooks/useApp';
import { useTheme } from '../theme/theme';
import { PaletteItem, SWATCH_SIZE } from './PaletteItem';
import { getItemWidth } from './paletteLayout';

/** Fits a label of nine characters at the default text size. */
const MIN_ITEM_WIDTH = 62;
const START_FADE_WIDTH = 4;
const END_FADE_WIDTH = 16;

interface ActivityStripProps {
  activities: readonly Activity[];
  onEdit(activity: Activity): void;
}

/** The scrolling part of the palette. A tap selects an activity to paint with, or deselects it. */
export function ActivityStrip({ activities, onEdit }: ActivityStripProps) {
  const { stores } = useApp();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const selectedId = useViewState('selectedActivityId');
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);

  const minItemWidth = MIN_ITEM_WIDTH * Math.min(fontScale, COMPACT_TEXT_SCALE);
  const itemWidth = getItemWidth(activities.length, viewportWidth, minItemWidth);
  const isScrollable = activities.length * minItemWidth > viewportWidth;

  // A new activity is last and is selected, so it may be outside the viewport.
  const isLastSelected = activities.at(-1)?.id === selectedId;
  useEffect(() => {
    if (isLastSelected) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isLastSelected, selectedId, itemWidth]);

  function toggleSelection(activityId: string) {
    stores.view.setState({ selectedActivityId: activityId === selectedId ? null : activityId });
  }

  return (
    <View
      // The margin keeps the left fade inside the palette's rounded corners.
      className="ml-2 flex-1"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width - START_FADE_WIDTH)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          paddingLeft: START_FADE_WIDTH,
          paddingRight: isScrollable ? END_FADE_WIDTH / 2 : 0,
        }}
      >
        {activities.map((activity) => (
          <PaletteItem
            key={activity.id}
            label={activity.name}
            width={itemWidth}
            isSelected={activity.id === selectedId}
            onPress={() => toggleSelection(activity.id)}
            onEdit={() => onEdit(activity)}
          >
            <ActivitySwatch activity={activity} size={SWATCH_SIZE} />
          </PaletteItem>
        ))}
      </ScrollView>
      {isScrollable && (
        <>
          <EdgeFade side="left" width={START_FADE_WIDTH} color={colors.surface} />
          <EdgeFade side="right" width={END_FADE_WIDTH} color={colors.surface} />
        </>
      )}
    </View>
  );
}
