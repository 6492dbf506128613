import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { TemplateDay } from '../../../actions/templateBlockActions';
import { listActiveActivities } from '../../../domain/activities';
import { getWeekdayName } from '../../../domain/dateLabels';
import { suggestFreeRange } from '../../../domain/freeRanges';
import type { TemplateBlock } from '../../../domain/records';
import {
  listBlockParts,
  listDayBlocks,
  splitWeekBlocks,
  type TemplateWithBlocks,
} from '../../../domain/templates';
import { compareByStart, type TimeRange } from '../../../domain/timeRange';
import { listActivityTotals } from '../../../domain/totals';
import type { MenuItem } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { TotalsBar } from '../../components/TotalsBar';
import { useActivities } from '../../hooks/useActivities';
import { useSetting } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';
import { ContinuationCaption } from '../../templates/ContinuationCaption';
import type { TemplateSheets } from '../../templates/useTemplateSheets';
import { Palette } from '../../palette/Palette';
import { usePaintActivity } from '../../timeGrid/usePaintActivity';
import type { BlockTarget } from './BlockSheet';
import { TemplateEditorHeader } from './TemplateEditorHeader';
import { TemplateGrid } from './TemplateGrid';
import { TemplateSidePanel } from './TemplateSidePanel';
import { useAndroidBack } from './useAndroidBack';
import { useTemplateMenuItems } from './useTemplateMenuItems';
import { WeekdaySwitcher } from './WeekdaySwitcher';

const DEFAULT_START_MIN = 9 * 60;

export type EditorSheet = { type: 'block'; target: BlockTarget } | { type: 'copyWeekday'; day: TemplateDay };

interface TemplateEditorProps {
  template: TemplateWithBlocks;
  templateSheets: TemplateSheets;
  onOpenSheet(sheet: EditorSheet): void;
  /** Opens another template, so that the edits after Duplicate change the copy. */
  onEdit(templateId: string): void;
  onClose(): void;
}

/** Each change is stored at once, as in the Day view. */
export function TemplateEditor({
  template,
  templateSheets,
  onOpenSheet,
  onEdit,
  onClose,
}: TemplateEditorProps) {
  const toast = useToast();
  const activities = useActivities();
  const defaultActivity = usePaintActivity() ?? listActiveActivities(activities)[0];
  const snap = useSetting('snap');
  const notify = useSetting('notifyByDefault');
  const weekStart = useSetting('weekStart');
  const [weekday, setWeekday] = useState(weekStart);
  const isWeek = template.kind === 'week';
  const day: TemplateDay = { templateId: template.id, dayOffset: isWeek ? weekday : 0 };
  const dayBlocks = listDayBlocks(template.blocks, day.dayOffset);
  const gridBlocks = useMemo(
    () => listDayBlocks(splitWeekBlocks(template.blocks, weekStart), day.dayOffset).sort(compareByStart),
    [template.blocks, weekStart, day.dayOffset],
  );
  useAndroidBack(onClose);

  function openNewBlock(range: TimeRange) {
    if (defaultActivity) {
      const fields = { ...range, activityId: defaultActivity.id, note: '', notify };
      onOpenSheet({ type: 'block', target: { day, blockId: null, fields } });
    } else {
      toast.show('Create an activity first');
    }
  }

  /** A continuation is edited through its block on the previous weekday. */
  function openBlock(gridBlock: TemplateBlock) {
    const block = template.blocks.find(({ continuation }) => continuation?.id === gridBlock.id) ?? gridBlock;
    onOpenSheet({ type: 'block', target: { day: block, blockId: block.id, fields: block } });
  }

  const addBlockItem: MenuItem = {
    label: 'Add block',
    icon: Plus,
    onSelect: () => openNewBlock(suggestFreeRange(DEFAULT_START_MIN, snap, gridBlocks)),
  };
  const copyWeekdayItem: MenuItem = {
    label: `Copy ${getWeekdayName(weekday)} to…`,
    icon: Copy,
    isDisabled: dayBlocks.length === 0,
    onSelect: () => onOpenSheet({ type: 'copyWeekday', day }),
  };
  const templateItems = useTemplateMenuItems(template, templateSheets, onEdit);

  return (
    <Screen sidePanel={<TemplateSidePanel template={template} />}>
      <TemplateEditorHeader
        template={template}
        menuItems={[addBlockItem, ...(isWeek ? [copyWeekdayItem] : []), ...templateItems]}
        onApply={() => templateSheets.openApply(template)}
        onClose={onClose}
      />
      {isWeek ? (
        <WeekdaySwitcher blocks={template.blocks} weekday={weekday} onChange={setWeekday} />
      ) : (
        <View className="pb-1 pl-5 pr-4">
          <TotalsBar totals={listActivityTotals(listBlockParts(dayBlocks), activities)} />
        </View>
      )}
      <ContinuationCaption blocks={dayBlocks} className="px-5 py-1" />
      <TemplateGrid
        key={day.dayOffset}
        day={day}
        blocks={gridBlocks}
        onPressBlock={openBlock}
        onPressEmpty={openNewBlock}
      />
      <Palette />
    </Screen>
  );
}
