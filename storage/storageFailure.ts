export interface StorageFailure {
  status: 'writeFailed' | 'unreadableData' | 'newerFormat';
}

export type WriteResult = { status: 'saved' } | StorageFailure;

/** Aborts a sequence of writes. It never leaves `Database.runExclusive`. */
export class StorageError extends Error {
  readonly status: StorageFailure['status'];

  constructor(status: StorageFailure['status'], cause?: unknown) {
    super(`Storage operation failed with status ${status}`, { cause });
    this.status = status;
  }
}

export function throwWriteFailure(cause: unknown): never {
  throw new StorageError('writeFailed', cause);
}
