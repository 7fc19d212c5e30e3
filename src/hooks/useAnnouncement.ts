import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to TalkBack or VoiceOver when it changes. Browsers use the element's role. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
