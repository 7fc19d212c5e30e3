import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { SPACE } from '../../theme/metrics';
import type { Warning } from '../../types/guidance';
import { Notice } from '../ui/Notice';
import { VerdictBanner } from './VerdictBanner';

export function StopIfNotice({ stopIf }: { stopIf: string }): ReactNode {
  const { strings } = useDisplay();
  return (
    <Notice isDanger testID="stop-if" lead={`${strings.detail.stopIf} `}>
      {stopIf}
    </Notice>
  );
}

export function NeverNotice({ never }: { never: string }): ReactNode {
  return <Notice glyph="ban">{never}</Notice>;
}

/** The banner, followed by "stop if" and "never" where the warning has them. */
export function VerdictSummary({ warning }: { warning: Warning }): ReactNode {
  return (
    <View style={styles.container}>
      <VerdictBanner canDrive={warning.canDrive} summary={warning.summary} />
      {warning.stopIf !== null && <StopIfNotice stopIf={warning.stopIf} />}
      {warning.never !== null && <NeverNotice never={warning.never} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
