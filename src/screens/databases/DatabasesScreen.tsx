import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ReferenceInstallNotice } from '~/components/taxa/ReferenceInstallNotice';
import { Button } from '~/components/ui/Button';
import { LoadingState } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { useStores } from '~/stores/context';
import { DatabaseList } from './DatabaseList';
import { useListPicker } from './useListPicker';

export function DatabasesScreen(): ReactElement {
  const { t } = useTranslation();
  const { storage, status } = useStore(useStores().taxa);
  const { isOpening, isImportRunning, pickList } = useListPicker();
  const importButton = (
    <Button
      icon="download-outline"
      label={t('databases.import')}
      isBusy={isOpening}
      isDisabled={!storage || isImportRunning}
      onPress={pickList}
    />
  );
  return (
    <Screen title={t('menu.databases')} footer={importButton}>
      {storage ? <DatabaseList storage={storage} /> : <ReferenceInstallNotice />}
      {!storage && status !== 'failed' && <LoadingState />}
    </Screen>
  );
}
