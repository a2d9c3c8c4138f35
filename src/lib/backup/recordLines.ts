import { decodeOrRefuse } from './backupError';
import { type BackupRecords, mapRecordTypes, type RecordType } from './backupRecords';
import { type FieldRule, isObject } from './fieldRules';
import { getRecordsEntryName } from './manifest';
import { RECORD_FIELDS } from './recordFields';

const FIELD_LISTS = mapRecordTypes((type) =>
  Object.entries<FieldRule<unknown>>(RECORD_FIELDS[type]),
);

/** Copies the fields that the format defines for `type`, and drops all others. */
function pickFields<Type extends RecordType>(type: Type, source: object): BackupRecords[Type] {
  const record = {};
  for (const [name] of FIELD_LISTS[type]) Reflect.set(record, name, Reflect.get(source, name));
  return record as BackupRecords[Type];
}

/** Returns `record` as one line of JSON, with its line feed. */
export function serializeRecord<Type extends RecordType>(
  type: Type,
  record: BackupRecords[Type],
): string {
  return `${JSON.stringify(pickFields(type, record))}\n`;
}

/** Parses and validates one line. `lineNumber` starts at 1 and appears in the error message. */
export function parseRecord<Type extends RecordType>(
  type: Type,
  line: string,
  lineNumber: number,
): BackupRecords[Type] {
  return decodeOrRefuse(`${getRecordsEntryName(type)} line ${lineNumber}`, () => {
    const value: unknown = JSON.parse(line);
    if (!isObject(value)) throw new TypeError('expected a JSON object');
    for (const [name, isValid] of FIELD_LISTS[type]) {
      if (!isValid(value[name])) throw new TypeError(`field ${name} is missing or invalid`);
    }
    return pickFields(type, value);
  });
}
