import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { useIsJustOpenedByPress } from '../../hooks/useIsJustOpenedByPress';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';

const NUMBER_SIZE = 24;

export function StepList({ steps }: { steps: string[] }): ReactNode {
  const { palette, strings, textScale, isStackedLayout } = useDisplay();
  const numberStyle = { width: NUMBER_SIZE * textScale, backgroundColor: palette.field };
  // The later steps are below the fold, so they do not delay the frame that answers a tap.
  const shownSteps = useIsJustOpenedByPress() ? steps.slice(0, 1) : steps;
  return (
    <Section title={strings.detail.steps}>
      {shownSteps.map((step, index) => (
        <View key={step} accessible style={!isStackedLayout && styles.row}>
          <AppText size="small" isBold align="center" style={[styles.number, numberStyle]}>
            {index + 1}
          </AppText>
          <AppText testID={`step-${index + 1}`} isBold={index === 0}>
            {step}
          </AppText>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  number: {
    alignSelf: 'flex-start',
    flexShrink: 0,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
