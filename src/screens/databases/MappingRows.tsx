import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '~/components/ui/OptionRow';
import type { Option } from '~/components/ui/OptionSheet';
import type { ColumnPreview } from '~/lib/speciesList/listPreview';
import { type ColumnMapping, MAPPED_FIELDS } from '~/lib/speciesList/speciesRecord';
import { joinDetails } from '~/lib/text';

interface MappingRowsProps {
  columns: readonly ColumnPreview[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingRows({ columns, mapping, onChange }: MappingRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const options: Option<number | null>[] = [
    { value: null, label: t('speciesImport.noColumn') },
    ...columns.map(({ letter, header, exampleValues }, index) => ({
      value: index,
      label: header || t('speciesImport.column', { letter }),
      description: joinDetails(exampleValues),
    })),
  ];
  return MAPPED_FIELDS.map((field) => (
    <OptionRow
      key={field}
      title={t(`speciesImport.fields.${field}`)}
      description={
        field === 'epithet' || field === 'infraspecificEpithet'
          ? t('speciesImport.epithetHint')
          : undefined
      }
      options={options}
      value={mapping[field] ?? null}
      onChange={(columnIndex) => onChange({ ...mapping, [field]: columnIndex ?? undefined })}
    />
  ));
}
