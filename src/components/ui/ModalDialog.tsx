import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { BACKDROP_COLOR } from '../../theme/palette';
import { createPaperTheme } from '../../theme/paperTheme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastHost } from './ToastHost';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Shown while mounted. It uses React Native's Modal because Paper's Dialog has no dialog role,
 * does not trap focus and ignores Escape.
 */
export function ModalDialog({ title, onDismiss, children }: Props): ReactNode {
  const { palette, strings } = useDisplay();
  const insets = useSafeAreaInsets();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      {/* The root ToastHost would draw behind the modal. */}
      <ToastHost>
        <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={styles.position}>
            <Surface
              theme={createPaperTheme(palette)}
              mode="flat"
              elevation={0}
              style={[styles.dialog, colors]}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <AppText headingLevel={2} size="heading">
                  {title}
                </AppText>
                {children}
              </ScrollView>
              <ActionButton variant="outlined" label={strings.common.cancel} onPress={onDismiss} />
            </Surface>
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <DoubleTapGuard />
      </ToastHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    backgroundColor: BACKDROP_COLOR,
  },
  position: { zIndex: 1, width: '100%', maxWidth: 420, maxHeight: '90%' },
  dialog: {
    flexShrink: 1,
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.xl,
  },
  content: { gap: SPACE.md },
});
