import { InputError } from './errors';

const MAX_FILE_SIZE_MB = 32;
const MAX_ROW_COUNT = 100_000;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw new InputError(`the file exceeds ${MAX_FILE_SIZE_MB} MB`);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new InputError(`the file exceeds ${MAX_ROW_COUNT} rows`);
}
