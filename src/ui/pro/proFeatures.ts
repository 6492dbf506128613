import CalendarRange from 'lucide-react-native/icons/calendar-range';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Repeat from 'lucide-react-native/icons/repeat';

export const PRO_FEATURES = [
  { icon: Repeat, label: 'Repeating plans', detail: 'Daily, weekly or monthly, at any interval.' },
  { icon: LayoutTemplate, label: 'Day templates', detail: 'Save a good day and use it again.' },
  { icon: CalendarRange, label: 'Week templates', detail: 'Lay out a whole week in two taps.' },
];
