import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  color: string;
  size?: number;
}

/** A decorative interface icon. Its box keeps its size while the font loads. */
export function Glyph({ name, color, size = 22 }: Props): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
