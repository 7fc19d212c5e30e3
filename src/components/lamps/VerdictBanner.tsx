import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { useVerdictAlert } from '../../hooks/useVerdictAlert';
import { RADIUS, SPACE } from '../../theme/metrics';
import { VERDICT_COLORS } from '../../theme/palette';
import type { CanDrive } from '../../types/guidance';
import { AppText } from '../ui/AppText';
import { Glyph, type GlyphName } from '../ui/Glyph';

const VERDICT_GLYPHS: Record<CanDrive, GlyphName> = {
  no: 'hand-left',
  limited: 'warning',
  yes: 'checkmark-circle',
};

interface Props {
  canDrive: CanDrive;
  summary: string;
  /** Replaces the verdict text. Emergencies, which are not icons, have their own. */
  title?: string;
}

export function VerdictBanner({ canDrive, summary, title }: Props): ReactNode {
  const { strings, isStackedLayout } = useDisplay();
  const { backgroundColor, color } = VERDICT_COLORS[canDrive];
  const headline = title ?? strings.verdict[canDrive];
  const bannerRef = useVerdictAlert(canDrive, summary);
  return (
    <View
      ref={bannerRef}
      testID="verdict"
      accessible
      role="alert"
      style={[styles.banner, !isStackedLayout && styles.row, { backgroundColor }]}
    >
      <Glyph name={VERDICT_GLYPHS[canDrive]} size={32} color={color} />
      <View style={styles.text}>
        <AppText size={canDrive === 'limited' ? 'heading' : 'title'} isBold color={color}>
          {headline}
        </AppText>
        <AppText size="small" isBold color={color}>
          {summary}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 12, padding: 12, borderRadius: RADIUS.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: SPACE.xs / 2 },
});
