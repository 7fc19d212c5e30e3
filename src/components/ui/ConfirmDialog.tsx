import type { ReactNode } from 'react';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ModalDialog } from './ModalDialog';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onDismiss: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  onConfirm,
  onDismiss,
}: Props): ReactNode {
  function confirmAction(): void {
    onDismiss();
    onConfirm();
  }

  return (
    <ModalDialog title={title} onDismiss={onDismiss}>
      <AppText>{body}</AppText>
      <ActionButton isDanger label={confirmLabel} onPress={confirmAction} />
    </ModalDialog>
  );
}
