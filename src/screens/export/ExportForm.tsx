import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ChannelSelector } from '~/components/transfer/ChannelSelector';
import { TransferStatus } from '~/components/transfer/TransferStatus';
import { Button } from '~/components/ui/Button';
import { Footer } from '~/components/ui/Screen';
import type { ExportScope, ExportSummary } from '~/db/exportScope';
import { useLanguage } from '~/hooks/useLanguage';
import { formatByteCount } from '~/lib/numbers';
import { FormatSection } from './FormatSection';
import { OptionSection } from './OptionSection';
import { ScopeRow } from './ScopeRow';
import { useExport } from './useExport';

interface ExportFormProps {
  summary: ExportSummary;
  onScopeChange: (scope: ExportScope) => void;
}

export function ExportForm({ summary, onScopeChange }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { transfer, estimatedByteCount, canExport, startExport } = useExport(summary);
  const size = formatByteCount(estimatedByteCount, language);
  return (
    <>
      <ScrollView>
        <ScopeRow summary={summary} onChange={onScopeChange} />
        <FormatSection counts={summary} />
        <OptionSection counts={summary} />
        <ChannelSelector />
      </ScrollView>
      <Footer>
        <Button
          label={canExport ? t('export.start', { size }) : t('common.export')}
          isDisabled={!canExport}
          onPress={startExport}
        />
      </Footer>
      <TransferStatus transfer={transfer} />
    </>
  );
}
