import { useMemo } from 'react';
import { View } from 'react-native';

import type { ResolvedTarget } from '../../domain/applyTargets';
import { formatCount } from '../../domain/countLabels';
import { toSingleDateRange } from '../../domain/dates';
import { computePlacement, getPlacementRange, type Layout, type Placement } from '../../domain/templates';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { usePlans } from '../hooks/usePlans';
import { ContinuationCaption } from './ContinuationCaption';
import { LayoutPreview } from './LayoutPreview';
import { formatBlockSummary } from './templateMessages';

/** Returns null while the plans of `target` are loading. */
function usePlacement(layout: Layout | null, target: ResolvedTarget | null): Placement | null {
  const today = useTime('today');
  const { data } = usePlans(
    target ? getPlacementRange(target.range) : toSingleDateRange(today),
    target !== null,
  );
  return useMemo(() => {
    if (!layout || !target || !data) {
      return null;
    }
    const { startDate, endDate } = getPlacementRange(target.range);
    const isLoaded = data.range.startDate <= startDate && data.range.endDate >= endDate;
    return isLoaded ? computePlacement(layout, target.dates, data.plans) : null;
  }, [layout, target, data]);
}

interface CountTileProps {
  /** Undefined without a valid target. */
  count: number | undefined;
  label: string;
  className: string;
}

function CountTile({ count, label, className }: CountTileProps) {
  const countText = count?.toLocaleString('en-US') ?? '–';
  return (
    <View
      accessible
      aria-label={`${count === undefined ? 'No blocks' : formatCount(count, 'block')} ${label}`}
      className={`rounded-control bg-surface-muted px-3 py-2 ${className}`}
    >
      <Text variant="heading" tone={count ? 'text' : 'textMuted'} isNumeric>
        {countText}
      </Text>
      <Text variant="caption" tone="textMuted">
        {label}
      </Text>
    </View>
  );
}

interface ApplyPreviewCardProps {
  name: string;
  /** Null while it loads. */
  layout: Layout | null;
  /** Null while the form is incomplete or invalid. */
  target: ResolvedTarget | null;
}

/** Shows what is applied, and how many of its blocks would be added and skipped. */
export function ApplyPreviewCard({ name, layout, target }: ApplyPreviewCardProps) {
  const placement = usePlacement(layout, target);
  const { isNarrow, hasLargeText } = useLayout();
  const isCompact = isNarrow || hasLargeText;
  return (
    <Card className="gap-2.5 px-4 pb-4 pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold" className="shrink">
          {name}
        </Text>
        <Text variant="caption" tone="textMuted">
          {layout && formatBlockSummary(layout.blocks)}
        </Text>
      </View>
      {layout && !isCompact && <LayoutPreview layout={layout} />}
      {layout && <ContinuationCaption blocks={layout.blocks} />}
      <View className="flex-row gap-2">
        <CountTile
          count={placement?.placedBlocks.length}
          label="to add"
          className={isCompact ? 'min-w-20' : 'flex-1'}
        />
        <CountTile count={placement?.skippedCount} label="skipped for overlap" className="flex-1" />
      </View>
    </Card>
  );
}
