import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  glyph: GlyphName;
  title: string;
  body: string;
  /** The actions that lead on from this state. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, body, children }: Props): ReactNode {
  const { palette } = useDisplay();
  return (
    <View style={styles.container}>
      <View style={[styles.glyph, { backgroundColor: palette.field }]}>
        <Glyph name={glyph} size={32} color={palette.primary} />
      </View>
      <AppText headingLevel={2} size="heading" align="center">
        {title}
      </AppText>
      <AppText isSecondary align="center">
        {body}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md, paddingVertical: SPACE.lg },
  glyph: { alignSelf: 'center', padding: SPACE.md, borderRadius: RADIUS.round },
});
