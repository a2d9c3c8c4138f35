import { getCoordinates } from '../position/location';
import type { Cell, Column } from './csv';
import type { FileFormat, FindRow } from './exportRows';
import { type DescriptionLabels, listDescriptionLines } from './findDescription';
import {
  getOccurrenceStatus,
  roundAccuracy,
  roundDegrees,
  serializeTime,
  serializeValue,
} from './values';
import { escapeXml, serializeElement, XML_DECLARATION } from './xml';

const PHOTO_WIDTH_PX = 400;

/** GDAL gives every placemark these fields, and overwrites them with `Data` of the same name. */
const GDAL_FIELD_NAMES = [
  'name',
  'description',
  'timestamp',
  'begin',
  'end',
  'altitudeMode',
  'tessellate',
  'extrude',
  'visibility',
  'drawOrder',
  'icon',
];

const FIND_FIELDS: Column<FindRow>[] = [
  ['findId', ({ find }) => find.id],
  ['scientificName', ({ find }) => find.scientificName],
  ['individualCount', ({ find }) => find.count],
  ['occurrenceStatus', ({ find }) => getOccurrenceStatus(find)],
  ['accuracyM', ({ find }) => roundAccuracy(find.accuracyM)],
  ['excursionName', ({ excursion }) => excursion.name],
  ['recordedBy', ({ excursion }) => excursion.observers],
];

const RESERVED_NAMES = [...GDAL_FIELD_NAMES, ...FIND_FIELDS.map(([name]) => name)];
// GDAL ignores case. The key `name_` matches too, so that it stays distinct from the key `name`.
const RESERVED_NAME_PATTERN = new RegExp(`^(${RESERVED_NAMES.join('|')})_*$`, 'i');

// The IDs are the occurrence statuses. KML colours are alpha, blue, green, red.
const STYLES = `<Style id="present"><IconStyle><scale>1</scale></IconStyle></Style>
<Style id="absent">
<IconStyle><color>99555555</color><scale>0.7</scale></IconStyle>
<LabelStyle><color>99cccccc</color><scale>0.8</scale></LabelStyle>
</Style>`;

/** Returns HTML, which the `description` element then escapes a second time. */
function serializeDescription(row: FindRow, labels: DescriptionLabels): string {
  const lines = listDescriptionLines(row, labels).flatMap((line) => escapeXml(line).split('\n'));
  const images = row.photoPaths.map(
    (path) => `<img src="${escapeXml(path)}" width="${PHOTO_WIDTH_PX}">`,
  );
  return [...lines, ...images].join('<br>');
}

function serializeData(name: string, value: Cell): string {
  if (value === null) return '';
  return `<Data name="${escapeXml(name)}">${serializeElement('value', serializeValue(value))}</Data>`;
}

function escapeReservedName(columnName: string): string {
  return RESERVED_NAME_PATTERN.test(columnName) ? `${columnName}_` : columnName;
}

function serializeExtendedData(row: FindRow): string {
  return [
    ...FIND_FIELDS.map(([name, getCell]) => serializeData(name, getCell(row))),
    ...[...row.attributeValues].map(([{ name }, value]) =>
      serializeData(escapeReservedName(name), value),
    ),
  ].join('');
}

function serializePlacemark(row: FindRow, labels: DescriptionLabels): string {
  const { find } = row;
  const point = getCoordinates(find);
  if (!point) return '';
  const coordinates = [point.lon, point.lat].map((degrees) =>
    serializeValue(roundDegrees(degrees)),
  );
  return `<Placemark>
${serializeElement('name', find.scientificName)}
${serializeElement('description', serializeDescription(row, labels))}
<TimeStamp><when>${serializeTime(find.observedAt, find.utcOffsetMinutes)}</when></TimeStamp>
<styleUrl>#${getOccurrenceStatus(find)}</styleUrl>
<ExtendedData>${serializeExtendedData(row)}</ExtendedData>
<Point><coordinates>${coordinates.join(',')}</coordinates></Point>
</Placemark>
`;
}

export function createKmlFormat(title: string, labels: DescriptionLabels): FileFormat<FindRow> {
  return {
    fileName: 'finds.kml',
    header: `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">
<Document>
${serializeElement('name', title)}
${STYLES}
`,
    serializeRow: (row) => serializePlacemark(row, labels),
    footer: '</Document>\n</kml>\n',
  };
}
