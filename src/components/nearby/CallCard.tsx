import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getCallUrl } from '../../services/externalLinks';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';

interface Props {
  number: string;
  label: string;
  isFilled?: boolean;
  isDanger?: boolean;
}

export function CallCard({ number, label, isFilled = false, isDanger = false }: Props): ReactNode {
  const { palette, strings } = useDisplay();
  const tint = isDanger ? palette.danger : palette.primary;
  const contentColor = isFilled ? palette.onPrimary : tint;
  return (
    <Touchable
      url={getCallUrl(number)}
      aria-label={`${strings.call.call(number)}, ${label}`}
      style={[styles.card, { borderColor: tint }, isFilled && { backgroundColor: tint }]}
    >
      <Glyph name="call" size={20} color={contentColor} />
      <View style={styles.text}>
        <AppText size="heading" isBold color={contentColor}>
          {number}
        </AppText>
        <AppText size="caption" color={isFilled ? palette.onPrimary : palette.text}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  text: { flexShrink: 1 },
});
