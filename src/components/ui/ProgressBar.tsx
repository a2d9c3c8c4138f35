import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Progress } from '~/lib/async/cancellation';

export function ProgressBar({
  progress,
  label,
}: {
  progress: Progress;
  label: string;
}): ReactElement {
  const { completedCount, totalCount } = progress;
  const percent =
    totalCount > 0 ? Math.min(100, Math.round((100 * completedCount) / totalCount)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
