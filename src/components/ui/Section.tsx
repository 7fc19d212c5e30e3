import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { AppText } from './AppText';

interface Props {
  title: string;
  testID?: string;
  children: ReactNode;
}

export function Section({ title, testID, children }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.section}>
      <AppText headingLevel={2}>{title}</AppText>
      {children}
    </View>
  );
}

export function TextSection({ title, body }: { title: string; body: string }): ReactNode {
  return (
    <Section title={title}>
      <AppText>{body}</AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
