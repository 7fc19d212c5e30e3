import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';

const NUMBER_SIZE = 24;

export function StepList({ steps }: { steps: string[] }): ReactNode {
  const { palette, strings, textScale, isStackedLayout } = useDisplay();
  const size = NUMBER_SIZE * textScale;
  const numberStyle = { width: size, height: size, backgroundColor: palette.field };
  return (
    <Section title={strings.detail.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={!isStackedLayout && styles.row}>
          <View style={[styles.number, numberStyle]}>
            <AppText size="small" isBold>
              {index + 1}
            </AppText>
          </View>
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
  number: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
