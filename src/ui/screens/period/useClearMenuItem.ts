import Eraser from 'lucide-react-native/icons/eraser';

import { clearPlans } from '../../../actions/gridActions';
import { formatCount } from '../../../domain/countLabels';
import type { DateRange } from '../../../domain/dates';
import { fail } from '../../../domain/result';
import type { MenuItem } from '../../components/MenuButton';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useApp } from '../../hooks/useApp';
import { useGetContinuationAfter } from '../../hooks/usePlans';
import { useDialog } from '../../overlays/useDialog';
import { useToast } from '../../overlays/useToast';
import { formatContinuation } from '../../planEditor/editorDialogs';

export function useClearMenuItem(period: 'day' | 'week', range: DateRange, hasPlans: boolean): MenuItem {
  const app = useApp();
  const toast = useToast();
  const showDialog = useDialog();
  const getContinuationAfter = useGetContinuationAfter();

  /** Resolves whether to clear the continuation on the date after `range` too, or null if the user cancels. */
  async function confirmContinuation(): Promise<boolean | null> {
    const continuation = await getContinuationAfter(range.endDate);
    if (!continuation) {
      return false;
    }
    const { today, uses24HourClock } = app.stores.time.getState();
    return showDialog({
      title: 'Clear the part after midnight too?',
      message: formatContinuation(continuation, today, uses24HourClock),
      options: [
        { value: true, label: 'Clear it too', isDestructive: true },
        { value: false, label: `Clear only this ${period}`, isDestructive: true },
      ],
    });
  }

  /** Resolves null if the user cancels. */
  async function confirmAndClear() {
    const includesContinuation = await confirmContinuation();
    return includesContinuation === null ? null : clearPlans(app, range, { includesContinuation });
  }

  async function clearRange() {
    const result = await confirmAndClear().catch((error: unknown) => {
      console.warn(`Reading the continuation after ${range.endDate} failed`, error);
      return fail('writeFailed');
    });
    if (result && !result.ok) {
      toast.showError(ERROR_MESSAGES[result.error]);
    } else if (result && result.value > 0) {
      toast.showWithUndo(`${formatCount(result.value, 'plan')} cleared`);
    }
  }

  return {
    label: `Clear ${period}`,
    icon: Eraser,
    isDestructive: true,
    isDisabled: !hasPlans,
    onSelect: clearRange,
  };
}
