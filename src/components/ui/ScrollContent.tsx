import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';

interface Props {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollContent({ ref, children }: Props): ReactNode {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.md, paddingTop: 12 },
});
