import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type PressTarget } from './Touchable';

type Props = PressTarget & {
  title: string;
  subtitle?: string;
  glyph?: GlyphName;
  leading?: ReactNode;
  trailingGlyph?: GlyphName;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  glyph,
  leading,
  trailingGlyph,
  ...touchableProps
}: Props): ReactNode {
  const { palette } = useDisplay();
  const defaultTrailingGlyph = touchableProps.url ? 'open-outline' : 'chevron-forward';
  return (
    <Touchable {...touchableProps} style={[styles.row, { borderColor: palette.divider }]}>
      {leading}
      {glyph && <Glyph name={glyph} color={palette.primary} />}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText size="small" isSecondary>
            {subtitle}
          </AppText>
        )}
      </View>
      <Glyph name={trailingGlyph ?? defaultTrailingGlyph} size={18} color={palette.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  text: { flex: 1 },
});
