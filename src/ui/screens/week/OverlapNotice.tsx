import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { getWeekdayName } from '../../../domain/dateLabels';
import { getWeekday, type DateString } from '../../../domain/dates';
import { Icon } from '../../components/Icon';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';

export const OVERLAP_NOTICE_HEIGHT = 52;

interface OverlapNoticeProps {
  /** The dates with overlapping plans; at least one. */
  dates: readonly DateString[];
  onOpenDate(date: DateString): void;
}

export function OverlapNotice({ dates, onOpenDate }: OverlapNoticeProps) {
  const firstDate = dates[0]!;
  const days = dates.length === 1 ? getWeekdayName(getWeekday(firstDate)) : `${dates.length} days`;
  return (
    <View className="px-0.5" style={{ height: OVERLAP_NOTICE_HEIGHT }}>
      <Pressable
        role="button"
        className="h-11 flex-row items-center gap-2 rounded-control border border-border bg-surface px-3 active:opacity-60"
        onPress={() => onOpenDate(firstDate)}
      >
        <Icon icon={TriangleAlert} tone="danger" size={18} />
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_TEXT_SCALE} className="flex-1">
          {`Plans overlap on ${days}`}
        </Text>
        <Icon icon={ChevronRight} tone="textMuted" size={18} />
      </Pressable>
    </View>
  );
}
