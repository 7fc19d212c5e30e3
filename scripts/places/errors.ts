/** Invalid arguments or an unusable file. The build stops and writes nothing. */
export class InputError extends Error {}

/** An invalid or excluded row. The build reports it and continues. */
export class RowError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
