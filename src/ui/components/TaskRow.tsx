import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { ProgressBar } from './ProgressBar';
import { Row, type RowProps } from './Row';

interface TaskRowProps extends Pick<RowProps, 'icon' | 'label' | 'detail' | 'onPress'> {
  isRunning: boolean;
  /** `fraction` is 0 to 1, and `label` names the progress bar. */
  progress?: { label: string; fraction: number } | null;
}

/** A row for an asynchronous task. It opens no other view, so the accent color replaces the chevron. */
export function TaskRow({ isRunning, progress, ...rowProps }: TaskRowProps) {
  const { colors } = useTheme();
  return (
    <View>
      <Row
        {...rowProps}
        tone={rowProps.onPress ? 'accent' : 'text'}
        isBusy={isRunning}
        accessory={isRunning && <ActivityIndicator color={colors.accent} />}
      />
      {progress && (
        <View className="px-4 pb-3">
          <ProgressBar {...progress} />
        </View>
      )}
    </View>
  );
}
