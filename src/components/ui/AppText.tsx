import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { FONT_SIZES } from '../../theme/metrics';

/** Devanagari needs more room above and below the line for vowel signs. */
const LINE_HEIGHT_RATIOS = { en: 1.35, hi: 1.5 };

/** The largest text scale allowed in a subtree. Fixed bars set it to leave room for content. */
export const MaxTextScale = createContext(Infinity);

type FontSizeName = keyof typeof FONT_SIZES;

/**
 * Returns a size that includes the system's font scale, so use it with `allowFontScaling={false}`.
 * Android 14 scales `fontSize` and `lineHeight` by different factors, which clips Devanagari.
 */
export function useFontSize(size: FontSizeName, maxScale = Infinity): number {
  const { textScale } = useDisplay();
  const scale = Math.min(textScale, maxScale, useContext(MaxTextScale));
  return FONT_SIZES[size] * scale;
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
  const fontSize = useFontSize(size);
  const textStyle: TextStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIOS[language],
    color: color ?? (isSecondary ? palette.secondaryText : palette.text),
  };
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
        textStyle,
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
