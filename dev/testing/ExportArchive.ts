import { XMLParser } from 'fast-xml-parser';
import { unzipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';

export interface Waypoint {
  lat: string;
  lon: string;
  ele?: string;
  time: string;
  name: string;
  desc: string;
}

export interface Placemark {
  name: string;
  description: string;
  styleUrl: string;
  TimeStamp: { when: string };
  ExtendedData: { Data: { name: string; value: string }[] };
  Point: { coordinates: string };
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (tagName) => ['wpt', 'Placemark', 'Data'].includes(tagName),
});

/** Reads an export zip with third-party parsers. */
export class ExportArchive {
  readonly entries: Unzipped;

  constructor(zipBytes: Uint8Array) {
    this.entries = unzipSync(zipBytes);
  }

  listEntryNames(): string[] {
    return Object.keys(this.entries);
  }

  /** Keeps a byte order mark. */
  readText(entryName: string): string {
    const bytes = this.entries[entryName];
    if (!bytes) throw new Error(`archive has no entry ${entryName}`);
    return Buffer.from(bytes).toString();
  }

  readTable(entryName: string, delimiter = ','): Record<string, string>[] {
    const options = { header: true, skipEmptyLines: true, delimiter };
    const { data, errors } = Papa.parse<Record<string, string>>(this.readText(entryName), options);
    if (errors[0]) throw new Error(`${entryName} is malformed: ${errors[0].message}`);
    return data;
  }

  readWaypoints(): Waypoint[] {
    return xmlParser.parse(this.readText('finds.gpx'), true).gpx.wpt ?? [];
  }

  readPlacemarks(): Placemark[] {
    return xmlParser.parse(this.readText('finds.kml'), true).kml.Document.Placemark ?? [];
  }
}
