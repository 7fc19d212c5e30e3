import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS } from '../../theme/metrics';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable, type PressTarget } from './Touchable';

type Props = PressTarget & {
  label: string;
  variant?: 'filled' | 'outlined' | 'text';
  isDanger?: boolean;
  glyph?: GlyphName;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  variant = 'filled',
  isDanger = false,
  glyph,
  style,
  ...target
}: Props): ReactNode {
  const { palette } = useDisplay();
  const tint = isDanger ? palette.danger : palette.primary;
  const contentColor = variant === 'filled' ? palette.onPrimary : tint;
  const isText = variant === 'text';
  return (
    <Touchable
      {...target}
      aria-label={label}
      style={[
        styles.content,
        !isText && [styles.box, { borderColor: tint }],
        variant === 'filled' && { backgroundColor: tint },
        style,
      ]}
    >
      {glyph && <Glyph name={glyph} color={contentColor} size={18} />}
      <AppText
        isBold
        size={isText ? 'small' : 'body'}
        color={contentColor}
        align={isText ? 'left' : 'center'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  box: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});
