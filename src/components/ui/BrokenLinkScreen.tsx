import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { goHome } from '../../services/navigation';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

interface Props {
  title: string;
  body: string;
  /** Defaults to going to Home. */
  action?: { label: string; onPress: () => void };
}

export function BrokenLinkScreen({ title, body, action }: Props): ReactNode {
  const { strings } = useDisplay();
  return (
    <ScreenFrame title={strings.errors.screenTitle}>
      <EmptyState glyph="help-circle-outline" title={title} body={body}>
        <ActionButton {...(action ?? { label: strings.common.goHome, onPress: goHome })} />
      </EmptyState>
    </ScreenFrame>
  );
}
