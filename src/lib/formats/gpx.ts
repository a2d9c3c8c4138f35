import { getCoordinates } from '../position/location';
import type { FileFormat, FindRow } from './exportRows';
import { type DescriptionLabels, listDescriptionLines } from './findDescription';
import { getOccurrenceStatus, roundDegrees, roundMetres, serializeValue } from './values';
import { serializeElement, XML_DECLARATION } from './xml';

function serializeWaypoint(row: FindRow, labels: DescriptionLabels): string {
  const { find } = row;
  const point = getCoordinates(find);
  if (!point) return '';
  const lat = roundDegrees(point.lat);
  // The schema's range for a longitude excludes 180.
  const lon = roundDegrees(point.lon) === 180 ? -180 : roundDegrees(point.lon);
  // Readers take `ele` as height above sea level, which an ellipsoidal height is not.
  const elevationM = find.altitudeDatum === 'seaLevel' ? roundMetres(find.altitudeM) : null;
  const elements = [
    elevationM === null ? '' : serializeElement('ele', serializeValue(elevationM)),
    serializeElement('time', `${new Date(find.observedAt).toISOString().slice(0, 19)}Z`),
    serializeElement('name', find.scientificName),
    serializeElement('desc', listDescriptionLines(row, labels).join('\n')),
    serializeElement('type', getOccurrenceStatus(find)),
  ];
  return `<wpt lat="${serializeValue(lat)}" lon="${serializeValue(lon)}">${elements.join('')}</wpt>\n`;
}

export function createGpxFormat(title: string, labels: DescriptionLabels): FileFormat<FindRow> {
  return {
    fileName: 'finds.gpx',
    header: `${XML_DECLARATION}<gpx version="1.1" creator="Fundort" xmlns="http://www.topografix.com/GPX/1/1">
<metadata>${serializeElement('name', title)}</metadata>
`,
    serializeRow: (row) => serializeWaypoint(row, labels),
    footer: '</gpx>\n',
  };
}
