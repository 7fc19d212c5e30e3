import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { BrokenLinkScreen } from '../ui/BrokenLinkScreen';

export function UnknownModelScreen(): ReactNode {
  const { problem, picker } = useDisplay().strings;
  return (
    <BrokenLinkScreen
      title={problem.modelTitle}
      body={problem.modelBody}
      action={{ label: picker.browseTitle, onPress: () => router.replace('/browse') }}
    />
  );
}
