import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  glyph?: GlyphName;
  isDanger?: boolean;
  /** Makes screen readers announce the notice when it appears. */
  isAlert?: boolean;
  testID?: string;
  children: ReactNode;
}

export function Notice({ glyph, isDanger, isAlert, testID, children }: Props): ReactNode {
  const { palette } = useDisplay();
  const colors = isDanger
    ? { borderColor: palette.danger }
    : { borderColor: palette.field, backgroundColor: palette.field };
  return (
    <View
      testID={testID}
      {...(isAlert && { role: 'alert', 'aria-live': 'polite' })}
      style={[styles.notice, colors]}
    >
      {glyph && (
        <Glyph name={glyph} size={20} color={isDanger ? palette.danger : palette.quietText} />
      )}
      <AppText size="small">{children}</AppText>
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
