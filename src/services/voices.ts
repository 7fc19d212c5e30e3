import { getAvailableVoicesAsync, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '../types/language';
import { applyTimeout } from '../utils/timeout';

// `getAvailableVoicesAsync` never settles in a browser with no voices. On a phone it waits for the
// speech engine, which can be slow to start.
const VOICE_LIST_TIMEOUT_MS = Platform.OS === 'web' ? 2000 : 15_000;

/** Network voices need a signal and send the text to a server. */
function isOnDevice(voice: Voice): boolean {
  const isRemoteWebVoice = 'localService' in voice && voice.localService === false;
  const isRemoteAndroidVoice = /-network$/.test(voice.identifier);
  return !isRemoteWebVoice && !isRemoteAndroidVoice;
}

/** Returns an on-device voice for `language`, preferring an Indian one, or null. */
export async function findVoice(language: Language): Promise<Voice | null> {
  const allVoices = await applyTimeout(getAvailableVoicesAsync(), VOICE_LIST_TIMEOUT_MS).catch(
    () => [],
  );
  const voices = allVoices.filter(
    (voice) => voice.language.split(/[-_]/)[0] === language && isOnDevice(voice),
  );
  return voices.find((voice) => voice.language.endsWith('IN')) ?? voices[0] ?? null;
}
