import type { ReactNode } from 'react';

import { ScreenFrame } from '../components/ui/ScreenFrame';
import { TextSection } from '../components/ui/Section';
import { useDisplay } from '../contexts/DisplayContext';

export function PrivacyNoticePage(): ReactNode {
  const { privacy } = useDisplay().strings;
  return (
    <ScreenFrame title={privacy.title}>
      {Object.values(privacy.sections).map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
    </ScreenFrame>
  );
}
