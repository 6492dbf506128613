import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { clamp } from '../../../domain/dragRanges';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';

const MIN_FONT_SIZE = 18;
const MAX_FONT_SIZE = 26;
const MAX_NARROW_FONT_SIZE = 22;
/** The largest average character width of a date in Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;

interface PeriodTitleProps {
  title: string;
  /** "Today" or "This week"; null for another period. */
  currentLabel: string | null;
  /** Null while the plans are loading. */
  total: string | null;
  isTodayEarlier: boolean;
  onPressTitle(): void;
  onPressToday(): void;
}

/** The arrow points toward today, so that the button does not read as a label of the displayed date. */
function TodayButton({ isTodayEarlier, onPress }: { isTodayEarlier: boolean; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label="Go to today"
      className="-my-3 h-11 justify-center active:opacity-60"
      onPress={onPress}
    >
      <View className="rounded-full bg-accent px-2 py-0.5">
        <Text variant="caption" weight="bold" tone="onAccent" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {isTodayEarlier ? '← Today' : 'Today →'}
        </Text>
      </View>
    </Pressable>
  );
}

/** The period's name, in the largest font that fits, above its total. */
export function PeriodTitle({
  title,
  currentLabel,
  total,
  isTodayEarlier,
  onPressTitle,
  onPressToday,
}: PeriodTitleProps) {
  const { isNarrow } = useLayout();
  const [width, setWidth] = useState(Infinity);
  const fittingFontSize = Math.floor(width / (title.length * CHARACTER_WIDTH));
  const fontSize = clamp(fittingFontSize, MIN_FONT_SIZE, isNarrow ? MAX_NARROW_FONT_SIZE : MAX_FONT_SIZE);
  const subtitleProps = {
    variant: isNarrow ? 'caption' : 'label',
    maxFontSizeMultiplier: COMPACT_TEXT_SCALE,
  } as const;

  return (
    <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Pressable
        role="button"
        aria-label={`${title}, choose date`}
        className="-mb-3 max-w-full self-start pb-3 active:opacity-60"
        onPress={onPressTitle}
      >
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1} style={{ fontSize }}>
          {title}
        </Text>
      </Pressable>
      <View pointerEvents="box-none" className="min-h-5 flex-row items-center gap-2">
        <Text {...subtitleProps} weight="medium" tone="textMuted" numberOfLines={1} className="shrink">
          {currentLabel !== null && (
            <Text {...subtitleProps} weight="semibold" tone="accent">
              {currentLabel}
            </Text>
          )}
          {currentLabel !== null && total !== null ? ` · ${total}` : total}
        </Text>
        {currentLabel === null && <TodayButton isTodayEarlier={isTodayEarlier} onPress={onPressToday} />}
      </View>
    </View>
  );
}
