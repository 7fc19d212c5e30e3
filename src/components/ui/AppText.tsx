import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { FONT_SIZES, type FontSizeName } from '../../theme/metrics';
import { getTextColorStyles, getTextSizeStyles } from '../../theme/textStyles';

/** The largest text scale allowed in a subtree. Fixed bars set it to leave room for content. */
export const MaxTextScale = createContext(Infinity);

function useTextScale(): number {
  return Math.min(useDisplay().textScale, useContext(MaxTextScale));
}

/**
 * Returns a size that includes the system's font scale, so use it with `allowFontScaling={false}`.
 * Android 14 scales `fontSize` and `lineHeight` by different factors, which clips Devanagari.
 */
export function useFontSize(size: FontSizeName, maxScale = Infinity): number {
  return FONT_SIZES[size] * Math.min(useTextScale(), maxScale);
}

interface Props extends TextProps {
  size?: FontSizeName;
  isBold?: boolean;
  isSecondary?: boolean;
  color?: string;
  align?: 'left' | 'center';
  headingLevel?: 1 | 2;
}

export function AppText({
  size = 'body',
  isBold = false,
  isSecondary = false,
  color,
  align,
  headingLevel,
  style,
  ...textProps
}: Props): ReactNode {
  const { palette, language } = useDisplay();
  const sizeStyles = getTextSizeStyles(useTextScale(), language);
  const colorStyles = getTextColorStyles(palette);
  return (
    <Text
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      allowFontScaling={false}
      accessibilityLanguage={language}
      {...textProps}
      style={[
        styles.text,
        isBold || headingLevel ? styles.bold : styles.regular,
        align && styles[align],
        sizeStyles[size],
        isSecondary ? colorStyles.secondary : colorStyles.primary,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  regular: { fontWeight: '400' },
  bold: { fontWeight: '700' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
});
