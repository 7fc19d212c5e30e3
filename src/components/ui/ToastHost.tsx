import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../../contexts/DisplayContext';
import { ToastContext } from '../../contexts/ToastContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 6000;
/** Keeps the toast above a screen's bottom bar. */
const BOTTOM_OFFSET = 88;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { palette } = useDisplay();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const toastStyle = { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: palette.text };
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <View role="alert" style={[styles.toast, toastStyle]}>
          <AppText size="small" color={palette.page}>
            {message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
});
