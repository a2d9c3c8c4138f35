import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Spinner } from '~/components/ui/Spinner';
import { Text } from '~/components/ui/Text';
import { describeImportError } from '~/lib/speciesList/speciesListError';
import { useStores } from '~/stores/context';
import type { ImportJob } from '~/stores/importJobStore';
import { describeImportResult } from './describeImportResult';

interface CardProps {
  icon: ReactNode;
  title: string;
  onDismiss?: () => void;
  children: ReactNode;
}

interface JobProps<Status> {
  job: Extract<ImportJob, { status: Status }>;
}

function Card({ icon, title, onDismiss, children }: CardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="importJob"
      className="mx-3 mt-3 gap-2 rounded-2xl border border-border bg-surface p-4"
    >
      <View className="flex-row items-center gap-2">
        {icon}
        <Text weight="semibold" className="min-w-0 flex-1">
          {title}
        </Text>
        {onDismiss && (
          <View className="-my-3 -mr-3 self-start">
            <IconButton
              variant="plain"
              icon="close"
              color="secondary"
              label={t('common.dismiss')}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

function RunningCard({ job }: JobProps<'running'>): ReactElement {
  const { t } = useTranslation();
  const { cancelImport } = useStores().importJob.getState();
  const { stage, ...counts } = job.progress;
  const stageText = t(`speciesImport.stages.${job.isCancelling ? 'cancelling' : stage}`, counts);
  return (
    <Card icon={<Spinner />} title={job.name}>
      <Text variant="label">{stageText}</Text>
      <ProgressBar progress={counts} label={stageText} />
      <Text variant="metadata" color="secondary">
        {t('speciesImport.backgroundHint')}
      </Text>
      <Button
        variant="neutral"
        label={t('common.cancel')}
        isDisabled={job.isCancelling}
        onPress={cancelImport}
      />
    </Card>
  );
}

function CompletedCard({ job }: JobProps<'completed'>): ReactElement {
  const { t } = useTranslation();
  const { dismissJob } = useStores().importJob.getState();
  const icon = <Icon name="checkmark-circle" color="success" />;
  return (
    <Card icon={icon} title={job.name} onDismiss={dismissJob}>
      <Text variant="label">{describeImportResult(job.result, t)}</Text>
      {job.result.skippedCount > 0 && (
        <Text variant="metadata" color="secondary">
          {t('speciesImport.skippedHint')}
        </Text>
      )}
    </Card>
  );
}

function FailedCard({ job }: JobProps<'failed'>): ReactElement {
  const { t } = useTranslation();
  const { dismissJob, reopenPreview } = useStores().importJob.getState();
  const icon = <Icon name="alert-circle" color="error" />;
  return (
    <Card icon={icon} title={t('speciesImport.failed', { name: job.name })} onDismiss={dismissJob}>
      <Text role="alert" variant="label">
        {describeImportError(job.error, t)}
      </Text>
      {job.request && (
        <Button variant="tinted" label={t('speciesImport.reopenPreview')} onPress={reopenPreview} />
      )}
    </Card>
  );
}

/** The running import, or the outcome of the last one. */
export function ImportJobCard(): ReactElement | null {
  const job = useStore(useStores().importJob, (state) => state.job);
  if (job.status === 'running') return <RunningCard job={job} />;
  if (job.status === 'completed') return <CompletedCard job={job} />;
  return job.status === 'failed' ? <FailedCard job={job} /> : null;
}
