import type { AttributeValue } from '../entities';
import type { AttributeColumn } from './attributeColumns';
import { type Column, createCsvFormat, CSV_DIALECTS } from './csv';
import type { FileFormat, FindRow } from './exportRows';
import {
  getOccurrenceStatus,
  LIST_SEPARATOR,
  roundAccuracy,
  roundDegrees,
  serializeTime,
  serializeValue,
} from './values';
import { XML_DECLARATION } from './xml';

const TERM_NAMESPACE = 'http://rs.tdwg.org/dwc/terms/';

/** The German preset's options, so that a team's records share one vocabulary. */
const ENGLISH_SEX_VALUES = new Map<AttributeValue, string>([
  ['männlich', 'male'],
  ['weiblich', 'female'],
  ['unbekannt', 'unknown'],
]);

function findSexEntry({ attributeValues }: FindRow): [AttributeColumn, AttributeValue] | undefined {
  return [...attributeValues].find(([column]) => column.key === 'sex');
}

function getSex(row: FindRow): AttributeValue | null {
  const value = findSexEntry(row)?.[1];
  return value === undefined ? null : (ENGLISH_SEX_VALUES.get(value) ?? value);
}

function serializeDynamicProperties(row: FindRow): string | null {
  const sexColumn = findSexEntry(row)?.[0];
  const properties = [...row.attributeValues]
    .filter(([column]) => column !== sexColumn)
    .map(([{ name }, value]) => {
      // JSON.stringify writes very small and very large numbers with an exponent.
      const json = typeof value === 'string' ? JSON.stringify(value) : serializeValue(value);
      return `${JSON.stringify(name)}:${json}`;
    });
  return properties.length > 0 ? `{${properties.join(',')}}` : null;
}

const TERMS: Column<FindRow>[] = [
  ['occurrenceID', ({ find }) => find.id],
  ['scientificName', ({ find }) => find.scientificName],
  ['eventDate', ({ find }) => serializeTime(find.observedAt, find.utcOffsetMinutes)],
  ['decimalLatitude', ({ find }) => roundDegrees(find.lat)],
  ['decimalLongitude', ({ find }) => roundDegrees(find.lon)],
  ['coordinateUncertaintyInMeters', ({ find }) => roundAccuracy(find.accuracyM)],
  ['individualCount', ({ find }) => find.count],
  ['sex', getSex],
  ['recordedBy', ({ excursion }) => excursion.observers],
  ['basisOfRecord', () => 'HumanObservation'],
  ['dynamicProperties', serializeDynamicProperties],
  ['geodeticDatum', ({ find }) => (find.lat === null ? null : 'WGS84')],
  ['occurrenceStatus', ({ find }) => getOccurrenceStatus(find)],
  ['scientificNameAuthorship', ({ find }) => find.author],
  ['taxonRank', ({ find }) => find.rank],
  ['family', ({ find }) => find.family],
  ['kingdom', ({ find }) => find.kingdom],
  ['verbatimIdentification', ({ find }) => find.enteredName],
  ['eventID', ({ excursion }) => excursion.id],
  ['locationID', ({ excursion }) => excursion.siteId],
  ['locality', ({ excursion }) => excursion.siteName],
  ['occurrenceRemarks', ({ find }) => find.notes],
  ['associatedMedia', ({ photoPaths }) => photoPaths.join(LIST_SEPARATOR)],
];

export const OCCURRENCE_FORMAT: FileFormat<FindRow> = createCsvFormat(
  'occurrence.csv',
  TERMS,
  CSV_DIALECTS.darwinCore,
);

const FIELD_ELEMENTS = TERMS.map(
  ([term], index) => `<field index="${index}" term="${TERM_NAMESPACE}${term}"/>`,
);

/** The content of `meta.xml`, which makes the zip a Darwin Core Archive. */
export const ARCHIVE_DESCRIPTOR = `${XML_DECLARATION}<archive xmlns="http://rs.tdwg.org/dwc/text/">
  <core encoding="UTF-8" fieldsTerminatedBy="," linesTerminatedBy="\\n" fieldsEnclosedBy="&quot;"
      ignoreHeaderLines="1" rowType="${TERM_NAMESPACE}Occurrence">
    <files><location>${OCCURRENCE_FORMAT.fileName}</location></files>
    <id index="0"/>
    ${FIELD_ELEMENTS.join('\n    ')}
  </core>
</archive>
`;
