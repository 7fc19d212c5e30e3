import { useIsFocused } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '../../contexts/DisplayContext';
import { useBackOverride } from '../../hooks/useBackOverride';
import { useDocumentMetadata } from '../../hooks/useDocumentMetadata';
import { goBack } from '../../services/navigation';
import { MAX_BAR_TEXT_SCALE, MAX_CONTENT_WIDTH, SPACE } from '../../theme/metrics';
import { MaxTextScale } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { GlyphButton } from './GlyphButton';
import { ScrollContent } from './ScrollContent';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** Replaces leaving the screen, for the back arrow and Android's back button. */
  onBack?: () => void;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a list or web view that scrolls itself. */
  hasOwnScrolling?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScreenFrame({
  onBack,
  footer,
  hasOwnScrolling = false,
  scrollRef,
  children,
  ...topBarProps
}: Props): ReactNode {
  const { palette, strings } = useDisplay();
  const insets = useSafeAreaInsets();

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const barStyle = [sideInsets, { backgroundColor: palette.surface, borderColor: palette.divider }];
  const backButton = (
    <GlyphButton glyph="arrow-back" label={strings.common.back} onPress={onBack ?? goBack} />
  );

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <MaxTextScale value={MAX_BAR_TEXT_SCALE}>
        <View style={[barStyle, styles.topBar, { paddingTop: insets.top }]}>
          <View style={styles.column}>
            <TopBar leading={backButton} {...topBarProps} />
          </View>
        </View>
      </MaxTextScale>
      <View
        style={[styles.fill, styles.column, sideInsets, !footer && { marginBottom: insets.bottom }]}
      >
        {hasOwnScrolling ? children : <ScrollContent ref={scrollRef}>{children}</ScrollContent>}
      </View>
      {footer && (
        <MaxTextScale value={MAX_BAR_TEXT_SCALE}>
          <View style={[barStyle, styles.bottomBar, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        </MaxTextScale>
      )}
      <FocusEffects title={topBarProps.title} onBack={onBack} />
    </KeyboardAvoidingView>
  );
}

/** A separate component, so that a focus change does not render the whole frame again. */
function FocusEffects({ title, onBack }: Pick<Props, 'title' | 'onBack'>): ReactNode {
  useBackOverride(onBack);
  useDocumentMetadata(title);
  return useIsFocused() && <DoubleTapGuard />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  topBar: { borderBottomWidth: 1 },
  bottomBar: { borderTopWidth: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
