import Highlighter from 'lucide-react-native/icons/highlighter';
import Palette from 'lucide-react-native/icons/palette';

import { formatCompactDuration } from '../../../domain/timeLabels';
import { sortTotalsByDuration } from '../../../domain/totals';
import type { MenuItem } from '../../components/MenuButton';
import { useAppNavigation } from '../../navigation/routes';
import { useDialog } from '../../overlays/useDialog';
import type { PeriodOverview } from './usePeriodOverview';

/** The menu items that the Month and Year views have after Add plan. */
export function useOverviewMenuItems({ totals, highlight }: PeriodOverview): MenuItem[] {
  const navigation = useAppNavigation();
  const showDialog = useDialog();

  async function chooseHighlight() {
    const activityOptions = sortTotalsByDuration(totals).map(({ activity, durationMin }) => ({
      value: { activityId: activity.id },
      label: activity.name,
      detail: formatCompactDuration(durationMin),
      isSelected: activity.id === highlight.activityId,
    }));
    const choice = await showDialog<{ activityId: string | null }>({
      title: 'Highlight activity',
      options: [
        { value: { activityId: null }, label: 'Show all', isSelected: highlight.activityId === null },
        ...activityOptions,
      ],
    });
    if (choice) {
      highlight.onChange(choice.activityId);
    }
  }

  return [
    {
      label: 'Highlight activity',
      icon: Highlighter,
      isDisabled: totals.length === 0,
      onSelect: chooseHighlight,
    },
    { label: 'Edit activities', icon: Palette, onSelect: () => navigation.navigate('activities') },
  ];
}
