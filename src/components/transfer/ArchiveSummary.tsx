import type { ReactElement } from 'react';
import { useLanguage } from '~/hooks/useLanguage';
import { formatByteCount } from '~/lib/numbers';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface ArchiveSummaryProps {
  fileName: string;
  byteCount: number;
  warnings: readonly string[];
}

export function ArchiveSummary({
  fileName,
  byteCount,
  warnings,
}: ArchiveSummaryProps): ReactElement {
  const language = useLanguage();
  return (
    <>
      <ListRow
        title={fileName}
        description={formatByteCount(byteCount, language)}
        leading={<IconTile icon="archive-outline" />}
      />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
    </>
  );
}
