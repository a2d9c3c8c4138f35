import type { AttributeValue } from '../entities';
import { getCoordinates } from '../position/location';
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

function serializeData(name: string, value: AttributeValue | null): string {
  if (value === null) return '';
  return `<Data name="${escapeXml(name)}">${serializeElement('value', serializeValue(value))}</Data>`;
}

function serializeExtendedData({ find, attributeValues }: FindRow): string {
  return [
    serializeData('findId', find.id),
    // GDAL replaces a placemark's name with the value of an attribute whose key is `name`.
    serializeData('scientificName', find.scientificName),
    serializeData('individualCount', find.count),
    serializeData('occurrenceStatus', getOccurrenceStatus(find)),
    serializeData('accuracyM', roundAccuracy(find.accuracyM)),
    ...[...attributeValues].map(([{ name }, value]) => serializeData(name, value)),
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
