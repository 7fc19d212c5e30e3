import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinParts } from '../../i18n/formatters';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  glyph?: GlyphName;
  isDanger?: boolean;
  /** Makes screen readers announce the notice when it appears. */
  isAlert?: boolean;
  testID?: string;
  /** Bold text before `children`. */
  lead?: string;
  children?: string;
}

export function Notice({ glyph, isDanger, isAlert, testID, lead, children }: Props): ReactNode {
  const { palette } = useDisplay();
  useAnnouncement(isAlert ? joinParts([lead, children], ' ') : null);
  const colors = isDanger
    ? { borderColor: palette.danger }
    : { borderColor: palette.field, backgroundColor: palette.field };
  return (
    <View testID={testID} role={isAlert ? 'alert' : undefined} style={[styles.notice, colors]}>
      {glyph && (
        <Glyph name={glyph} size={20} color={isDanger ? palette.danger : palette.secondaryText} />
      )}
      <AppText size="small">
        {lead !== undefined && (
          <AppText size="small" isBold color={isDanger ? palette.danger : undefined}>
            {lead}
          </AppText>
        )}
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});
