import { getErrorMessage } from '../errors';

type RefusalReason = 'notBackup' | 'newerFormat' | 'truncated' | 'damaged' | 'unsafePath';

/** A file that cannot be restored. `reason` selects the message for the user. */
export class InvalidBackupError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
    this.name = 'InvalidBackupError';
  }
}

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredByteCount: number,
    readonly freeByteCount: number,
  ) {
    super(`the restore needs ${requiredByteCount} bytes, but ${freeByteCount} are free`);
    this.name = 'InsufficientSpaceError';
  }
}

/** Refuses the backup as damaged unless `condition` holds. */
export function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw new InvalidBackupError('damaged', message);
}

/** Runs `decodeInput`, and refuses the backup as damaged at `location` if it throws. */
export function decodeOrRefuse<Result>(location: string, decodeInput: () => Result): Result {
  try {
    return decodeInput();
  } catch (error) {
    throw new InvalidBackupError('damaged', `${location}: ${getErrorMessage(error)}`);
  }
}
