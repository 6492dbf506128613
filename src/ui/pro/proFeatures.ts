import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Repeat from 'lucide-react-native/icons/repeat';

export const PRO_FEATURES = [
  { icon: Repeat, label: 'Repeating plans', detail: 'Daily, weekly or monthly.' },
  { icon: LayoutTemplate, label: 'Day and week templates', detail: 'Save a routine and reuse it.' },
  { icon: Copy, label: 'Copy a day or week', detail: 'Put it on any other dates.' },
];
