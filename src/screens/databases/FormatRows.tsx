import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '~/components/ui/OptionRow';
import { DELIMITERS, type FormatChange, type ListFormat } from '~/lib/speciesList/listFormat';
import type { RowPreview } from '~/lib/speciesList/listPreview';
import { TEXT_ENCODINGS } from '~/lib/speciesList/textEncoding';
import { joinDetails } from '~/lib/text';

interface FormatRowsProps {
  format: ListFormat;
  headerCandidates: readonly RowPreview[];
  onChange: (change: FormatChange) => void;
}

export function FormatRows({ format, headerCandidates, onChange }: FormatRowsProps): ReactElement {
  const { t } = useTranslation();
  const headerOptions = headerCandidates.map(({ rowNumber, exampleValues }) => ({
    value: rowNumber,
    label: t('speciesImport.row', { rowNumber }),
    description: joinDetails(exampleValues),
  }));
  return (
    <>
      <OptionRow
        title={t('speciesImport.headerRow')}
        options={[{ value: 0, label: t('speciesImport.noHeaderRow') }, ...headerOptions]}
        value={format.headerRowNumber}
        onChange={(headerRowNumber) => onChange({ headerRowNumber })}
      />
      <OptionRow
        title={t('speciesImport.delimiter')}
        options={DELIMITERS.map(({ name, character }) => ({
          value: character,
          label: t(`speciesImport.delimiters.${name}`),
        }))}
        value={format.delimiter}
        onChange={(delimiter) => onChange({ delimiter })}
      />
      <OptionRow
        title={t('speciesImport.encoding')}
        options={TEXT_ENCODINGS.map((encoding) => ({
          value: encoding,
          label: encoding,
          description: t(`speciesImport.encodings.${encoding}`),
        }))}
        value={format.encoding}
        onChange={(encoding) => onChange({ encoding })}
      />
    </>
  );
}
