import type { ReactNode } from 'react';
import { Share } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useSpeech } from '../../hooks/useSpeech';
import { formatVehicle } from '../../i18n/formatters';
import type { Vehicle } from '../../types/vehicle';
import { GlyphButton } from '../ui/GlyphButton';

interface Props {
  vehicle: Vehicle;
  /** The verdict and steps as plain text. */
  answer: string;
}

/** The top bar's read-aloud and share buttons. */
export function AnswerActions({ vehicle, answer }: Props): ReactNode {
  const { strings } = useDisplay();
  const showToast = useShowToast();
  const { isSpeaking, toggleSpeech } = useSpeech(answer);

  function shareAnswer(): void {
    const message = `${formatVehicle(vehicle, strings)}\n${answer}\n\n${strings.common.appName}: ${strings.detail.disclaimer}`;
    Share.share({ message }).catch((error: Error) => {
      // Browsers reject with AbortError when the user closes the share sheet.
      if (error.name !== 'AbortError') {
        showToast(strings.detail.shareFailed);
      }
    });
  }

  return (
    <>
      <GlyphButton
        glyph={isSpeaking ? 'stop-circle-outline' : 'volume-high-outline'}
        label={isSpeaking ? strings.detail.stopReading : strings.detail.readAloud}
        onPress={toggleSpeech}
      />
      <GlyphButton
        glyph="share-social-outline"
        label={strings.detail.share}
        onPress={shareAnswer}
      />
    </>
  );
}
