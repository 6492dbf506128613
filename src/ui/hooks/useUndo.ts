import { undo } from '../../actions/undo';
import { formatCount } from '../../domain/countLabels';
import { formatDate } from '../../domain/dateLabels';
import type { DateString } from '../../domain/dates';
import type { RecordChange } from '../../domain/records';
import { ERROR_MESSAGES } from '../errorMessages';
import { useOpenDate } from '../navigation/useOpenDate';
import { useToast } from '../overlays/useToast';
import { useApp } from './useApp';

/** Returns the distinct dates of the changed plans, in ascending order. */
function listPlanDates(changes: readonly RecordChange[]): DateString[] {
  const records = changes.flatMap(({ before, after }) => [before, after]);
  return [...new Set(records.flatMap((record) => (record?.type === 'plan' ? [record.date] : [])))].sort();
}

/** Returns the function that undoes the latest action and reports the result in a toast. */
export function useUndo(): () => Promise<void> {
  const app = useApp();
  const toast = useToast();
  const openDate = useOpenDate();
  const { view, time } = app.stores;

  function reportUndo(dates: DateString[]) {
    const [firstDate] = dates;
    if (firstDate === undefined || dates.includes(view.getState().selectedDate)) {
      toast.show('Undone');
      return;
    }
    const dateLabel =
      dates.length > 1 ? formatCount(dates.length, 'date') : formatDate(firstDate, time.getState().today);
    toast.showWithAction(`Undone on ${dateLabel}`, { label: 'Show', onPress: () => openDate(firstDate) });
  }

  return async () => {
    const result = await undo(app);
    if (result.ok) {
      reportUndo(listPlanDates(result.value));
    } else {
      toast.showError(ERROR_MESSAGES[result.error]);
    }
  };
}
