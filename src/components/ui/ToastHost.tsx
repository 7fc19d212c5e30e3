import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../../contexts/DisplayContext';
import { ToastContext } from '../../contexts/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 6000;
/** Keeps the toast above a screen's bottom bar. */
const BOTTOM_OFFSET = 88;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const { palette } = useDisplay();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastStyle = { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: palette.text };
  return (
    <ToastContext value={showToast}>
      {children}
      {toast !== null && (
        <View role="alert" style={[styles.toast, toastStyle]}>
          <AppText size="small" color={palette.page}>
            {toast.message}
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
