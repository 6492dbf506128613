import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
  /** Draws a thin bar along the bottom edge of the parent, which is a row of a card. */
  isInRow?: boolean;
}

export function ProgressBar({ label, fraction, isInRow = false }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full bg-surface-muted ${isInRow ? 'absolute bottom-0 left-4 right-4 h-[3px]' : 'h-2'}`}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
