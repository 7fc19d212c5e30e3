import { useFocusEffect } from 'expo-router';
import { speak, stop } from 'expo-speech';
import { useCallback, useState } from 'react';

import { useDisplay } from '../contexts/DisplayContext';
import { useShowToast } from '../contexts/ToastContext';
import { findVoice } from '../services/voices';

interface Speech {
  isSpeaking: boolean;
  toggleSpeech(): void;
}

/** Reads `text` aloud. Speech stops when the screen loses focus or `text` changes. */
export function useSpeech(text: string): Speech {
  const { language, strings } = useDisplay();
  const showToast = useShowToast();
  const [requestedText, setRequestedText] = useState<string | null>(null);
  const isSpeaking = requestedText === text;

  useFocusEffect(
    useCallback(() => {
      if (!isSpeaking) {
        return;
      }
      let isActive = true;

      function endSpeech(errorMessage?: string): void {
        if (isActive) {
          setRequestedText(null);
          if (errorMessage) {
            showToast(errorMessage);
          }
        }
      }

      findVoice(language).then((voice) => {
        if (voice === null) {
          endSpeech(strings.detail.noVoice);
        } else if (isActive) {
          speak(text, {
            language: voice.language,
            voice: voice.identifier,
            // Lets iOS manage a separate audio session, which ducks other audio.
            useApplicationAudioSession: false,
            onDone: () => endSpeech(),
            onStopped: () => endSpeech(),
            onError: () => endSpeech(strings.detail.speechFailed),
          });
        }
      });

      return () => {
        isActive = false;
        setRequestedText(null);
        stop();
      };
    }, [isSpeaking, text, language, strings, showToast]),
  );

  return { isSpeaking, toggleSpeech: () => setRequestedText(isSpeaking ? null : text) };
}
