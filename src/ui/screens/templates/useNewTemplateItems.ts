import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Rows3 from 'lucide-react-native/icons/rows-3';
import SquarePlus from 'lucide-react-native/icons/square-plus';

import { formatDate, formatDateRange } from '../../../domain/dateLabels';
import { getPeriodRange } from '../../../domain/periods';
import type { MenuItem } from '../../components/MenuButton';
import { useSetting, useTime, useViewState } from '../../hooks/useApp';
import { usePlans } from '../../hooks/usePlans';
import type { TemplateSheets } from '../../templates/useTemplateSheets';

/** Returns the ways to make a template: from the selected day or week, or empty. */
export function useNewTemplateItems(
  { openSave, openCreate }: TemplateSheets,
  onCreated: (templateId: string) => void,
): MenuItem[] {
  const today = useTime('today');
  const date = useViewState('selectedDate');
  const week = getPeriodRange('week', date, useSetting('weekStart'));
  const weekPlans = usePlans(week).data?.plans ?? [];
  const hasDayPlans = weekPlans.some((plan) => plan.date === date);
  const hasWeekPlans = weekPlans.length > 0;
  const formatDetail = (title: string, hasPlans: boolean) => (hasPlans ? title : `${title} has no plans`);

  return [
    {
      label: 'Save this day',
      detail: formatDetail(formatDate(date, today), hasDayPlans),
      icon: Rows3,
      isDisabled: !hasDayPlans,
      onSelect: () => openSave('day'),
    },
    {
      label: 'Save this week',
      detail: formatDetail(formatDateRange(week, today), hasWeekPlans),
      icon: Columns3,
      isDisabled: !hasWeekPlans,
      onSelect: () => openSave('week'),
    },
    {
      label: 'Empty day',
      detail: 'Paint it from scratch',
      icon: SquarePlus,
      onSelect: () => openCreate('day', onCreated),
    },
    {
      label: 'Empty week',
      detail: 'Paint all seven days',
      icon: CalendarRange,
      onSelect: () => openCreate('week', onCreated),
    },
  ];
}
