import { useState, type ReactNode } from 'react';

import { useCars } from '../../contexts/CarsContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useCarForm } from '../../hooks/useCarForm';
import { formatCarTitle } from '../../i18n/formatters';
import { getBrand } from '../../services/catalog';
import { goBack, goHome } from '../../services/navigation';
import type { SavedCar } from '../../types/car';
import type { Model } from '../../types/vehicle';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ScreenFrame } from '../ui/ScreenFrame';
import { CarFormFields } from './CarFormFields';
import { CarPickerScreen } from './CarPickerScreen';
import { DeleteButton } from './DeleteButton';
import { SaveErrorNotice } from './SaveErrorNotice';

/** `pick-model` is the first step of adding a car; `change-model` is opened from the form. */
type Step = 'pick-model' | 'form' | 'change-model';

/** Edits `car`, or adds a car when it is null. */
export function CarEditorScreen({ car }: { car: SavedCar | null }): ReactNode {
  const { carForm, home } = useDisplay().strings;
  const { deleteCar } = useCars();
  const form = useCarForm(car);
  const [step, setStep] = useState<Step>(car ? 'form' : 'pick-model');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { model } = form.draft;
  const title = car ? carForm.editTitle : home.addCar;

  function selectModel(nextModel: Model): void {
    form.selectModel(nextModel);
    setStep('form');
  }

  function leaveForm(): void {
    if (form.hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else if (car) {
      goBack();
    } else {
      setStep('pick-model');
    }
  }

  if (step !== 'form' || model === null) {
    return (
      <CarPickerScreen
        title={title}
        initialBrand={step === 'pick-model' && model ? getBrand(model) : undefined}
        onSelect={selectModel}
        onCancel={step === 'change-model' ? () => setStep('form') : undefined}
      />
    );
  }

  return (
    <ScreenFrame
      title={title}
      onBack={leaveForm}
      footer={
        <>
          {form.saveError && <SaveErrorNotice error={form.saveError} />}
          <ActionButton label={carForm.save} onPress={form.submitDraft} />
        </>
      }
    >
      <CarFormFields form={form} model={model} onChangeModel={() => setStep('change-model')} />
      {car && (
        <DeleteButton
          label={carForm.delete}
          confirmation={{
            title: carForm.deleteTitle,
            body: carForm.deleteBody(formatCarTitle(car)),
            confirmLabel: carForm.delete,
          }}
          onDelete={() => deleteCar(car.id).then(goHome)}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={carForm.discardTitle}
          body={carForm.discardBody}
          confirmLabel={carForm.discard}
          onConfirm={goBack}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenFrame>
  );
}
