import { useState, type ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { useShowToast } from '../../contexts/ToastContext';
import { playHapticPulse } from '../../services/haptics';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  label: string;
  confirmation: { title: string; body: string; confirmLabel: string };
  onDelete: () => Promise<void>;
}

/** Asks for confirmation, then runs `onDelete`: a haptic on success, a message on failure. */
export function DeleteButton({ label, confirmation, onDelete }: Props): ReactNode {
  const { strings } = useDisplay();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function runDelete(): void {
    onDelete().then(playHapticPulse, () => showToast(strings.carForm.deleteFailed));
  }

  return (
    <>
      <ActionButton
        isDanger
        variant="outlined"
        glyph="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          {...confirmation}
          onConfirm={runDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
