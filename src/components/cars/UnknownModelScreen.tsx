import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { BrokenLinkScreen } from '../ui/BrokenLinkScreen';

export function UnknownModelScreen(): ReactNode {
  const { errors, picker } = useDisplay().strings;
  return (
    <BrokenLinkScreen
      title={errors.modelTitle}
      body={errors.modelBody}
      action={{ label: picker.browseTitle, onPress: () => router.replace('/browse') }}
    />
  );
}
