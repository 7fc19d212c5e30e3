import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  color: string;
  size?: number;
  style?: ViewStyle;
}

/** A decorative interface icon. Its box keeps its size while the font loads. */
export const Glyph = memo(function Glyph({ name, color, size = 22, style }: Props): ReactNode {
  return (
    <View aria-hidden style={[{ width: size, height: size, justifyContent: 'center' }, style]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
});
