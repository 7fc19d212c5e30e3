import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface Props {
  glyph: GlyphName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export const GlyphButton = memo(function GlyphButton({ glyph, label, onPress }: Props): ReactNode {
  const { palette } = useDisplay();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Glyph name={glyph} color={palette.text} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
