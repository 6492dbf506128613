import type { LucideIcon } from 'lucide-react-native';

import { Row } from '../../components/Row';
import { useDialog } from '../../overlays/useDialog';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  /** Shown under the title of the dialog. */
  message?: string;
  values: readonly Value[];
  value: Value;
  formatValue(value: NoInfer<Value>): string;
  onChange(value: Value): void;
}

/** Shows `value`, and opens a dialog that lists `values`. */
export function ChoiceRow<Value>({
  icon,
  label,
  message,
  values,
  value,
  formatValue,
  onChange,
}: ChoiceRowProps<Value>) {
  const showDialog = useDialog();

  async function chooseValue() {
    const options = values.map((option) => ({
      value: option,
      label: formatValue(option),
      isSelected: option === value,
    }));
    const chosenValue = await showDialog({ title: label, message, options });
    if (chosenValue !== null) {
      onChange(chosenValue);
    }
  }

  return <Row icon={icon} label={label} value={formatValue(value)} onPress={chooseValue} />;
}
