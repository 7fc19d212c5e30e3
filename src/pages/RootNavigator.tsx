import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ToastHost } from '../components/ui/ToastHost';
import { useDisplay } from '../contexts/DisplayContext';
import { useKeyedInitialHistoryEntry } from '../hooks/useKeyedInitialHistoryEntry';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { CrashPage } from './CrashPage';

export function RootNavigator(): ReactNode {
  const { palette } = useDisplay();
  const isMotionReduced = useReducedMotion();
  useKeyedInitialHistoryEntry();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <View role="main" style={{ flex: 1, backgroundColor: palette.page }}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <ToastHost>
        <Stack
          unstable_screenErrorBoundary={CrashPage}
          // A keyboard left open by a search would cover the verdict.
          screenListeners={{ blur: Keyboard.dismiss }}
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            contentStyle: { backgroundColor: palette.page },
          }}
        />
      </ToastHost>
    </View>
  );
}
