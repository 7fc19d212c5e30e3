import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

import { playHapticPulse } from '../services/haptics';
import type { CanDrive } from '../types/guidance';
import { scheduleAfterFrame } from '../utils/scheduling';

/** Screen readers move their focus when a screen transition ends, so this must outlast one. */
const FOCUS_DELAY_MS = 500;

/** Plays one haptic pulse for a Stop and moves screen reader focus to the returned ref. */
export function useVerdictAlert(canDrive: CanDrive, summary: string): RefObject<View | null> {
  const bannerRef = useRef<View>(null);

  useEffect(() => {
    if (canDrive === 'no') {
      return scheduleAfterFrame(playHapticPulse);
    }
  }, [canDrive]);

  useEffect(() => {
    // Browsers announce the banner through its alert role.
    if (Platform.OS === 'web') {
      return;
    }
    const timer = setTimeout(() => {
      if (bannerRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(bannerRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [summary]);

  return bannerRef;
}
