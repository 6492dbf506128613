import Eraser from 'lucide-react-native/icons/eraser';

import { clearPlans } from '../../../actions/gridActions';
import { formatCount } from '../../../domain/countLabels';
import type { DateRange } from '../../../domain/dates';
import type { MenuItem } from '../../components/MenuButton';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useApp } from '../../hooks/useApp';
import { useToast } from '../../overlays/useToast';

export function useClearMenuItem(period: 'day' | 'week', range: DateRange, hasPlans: boolean): MenuItem {
  const app = useApp();
  const toast = useToast();

  async function clearRange() {
    const result = await clearPlans(app, range);
    if (!result.ok) {
      toast.showError(ERROR_MESSAGES[result.error]);
    } else if (result.value > 0) {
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
