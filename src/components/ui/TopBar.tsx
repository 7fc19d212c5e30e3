import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { joinParts } from '../../i18n/formatters';
import { SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button that opens a menu. */
  titleAction?: { label: string; onPress: () => void };
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TopBar({ title, subtitle, titleAction, leading, actions }: TopBarProps): ReactNode {
  const { palette } = useDisplay();
  const titles = (
    <>
      <View style={styles.titleRow}>
        <AppText headingLevel={1} size="heading">
          {title}
        </AppText>
        {titleAction && <Glyph name="caret-down" size={14} color={palette.text} />}
      </View>
      {Boolean(subtitle) && (
        <AppText size="caption" isSecondary>
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <View style={styles.bar}>
      {leading}
      {titleAction ? (
        <Touchable
          aria-label={`${joinParts([title, subtitle], ' ')}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACE.xs },
  titles: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
