import type { Coordinates } from '../types/place';
import { applyTimeout, TimeoutError } from '../utils/timeout';

const POSITION_TIMEOUT_MS = 12_000;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationSource {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Reads one position. Rejects when location services are off or no fix is available. */
  getPosition(): Promise<Coordinates>;
}

export type LocationError = 'undetermined' | 'denied' | 'unavailable' | 'timeout';

/** Reads one position from `source`. It asks for permission only when `canPrompt` is true. */
export async function readPosition(
  source: LocationSource,
  canPrompt: boolean,
): Promise<{ position: Coordinates } | { error: LocationError }> {
  try {
    const permission = await (canPrompt ? source.requestPermission() : source.getPermission());
    if (permission !== 'granted') {
      return { error: permission };
    }
    return { position: await applyTimeout(source.getPosition(), POSITION_TIMEOUT_MS) };
  } catch (error) {
    return { error: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
  }
}
