import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScreenAwake } from '~/hooks/useScreenAwake';
import type { Progress } from '~/lib/async/cancellation';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ProgressCardProps {
  stage: string;
  detail?: string;
  progress: Progress;
  onCancel: () => void;
}

/** Blocks the app during long work, and keeps the screen on so that iOS does not suspend it. */
export function ProgressCard({
  stage,
  detail,
  progress,
  onCancel,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  useScreenAwake();
  return (
    <Overlay label={stage} onBackPress={onCancel}>
      <View className="flex-1 items-center justify-center p-6">
        <View className="w-full max-w-80 gap-3 rounded-2xl bg-surface p-6">
          <Spinner size="large" />
          <Text variant="header" className="text-center">
            {stage}
          </Text>
          <ProgressBar progress={progress} label={stage} />
          {detail ? (
            <Text variant="metadata" color="secondary" className="text-center">
              {detail}
            </Text>
          ) : null}
          <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}
