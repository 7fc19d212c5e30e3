import { useRef, useState } from 'react';

import { useCars, type SaveError } from '../contexts/CarsContext';
import { parseNickname, parseYear } from '../services/carRules';
import { goHome } from '../services/navigation';
import type { SavedCar } from '../types/car';
import type { FuelType, Model } from '../types/vehicle';

interface CarDraft {
  model: Model | null;
  fuelType: FuelType;
  nicknameText: string;
  yearText: string;
}

export interface CarForm {
  draft: CarDraft;
  hasUnsavedInput: boolean;
  hasNicknameError: boolean;
  hasYearError: boolean;
  saveError: SaveError | null;
  updateDraft(changes: Partial<CarDraft>): void;
  selectModel(model: Model): void;
  /** Validates and saves the draft, then goes to Home. On failure the draft is kept. */
  submitDraft(): Promise<void>;
}

function createDraft(car: SavedCar | null): CarDraft {
  return {
    model: car?.model ?? null,
    fuelType: car?.fuelType ?? 'petrol',
    nicknameText: car?.nickname ?? '',
    yearText: String(car?.year ?? ''),
  };
}

/** The state of the form that edits `existingCar`, or adds a car when it is null. */
export function useCarForm(existingCar: SavedCar | null): CarForm {
  const { saveCar } = useCars();
  const initialDraft = createDraft(existingCar);
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<SaveError | null>(null);
  // A ref, because a second tap can arrive before a state update has rendered.
  const isSaving = useRef(false);

  const { model, fuelType } = draft;
  const nickname = parseNickname(draft.nicknameText);
  const year = parseYear(draft.yearText);

  function updateDraft(changes: Partial<CarDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
    setSaveError(null);
  }

  function selectModel(nextModel: Model): void {
    const { fuelTypes } = nextModel;
    updateDraft({
      model: nextModel,
      fuelType: fuelTypes.includes(fuelType) ? fuelType : fuelTypes[0],
    });
  }

  async function submitDraft(): Promise<void> {
    setWasSubmitted(true);
    if (isSaving.current || !model || !nickname.isValid || !year.isValid) {
      return;
    }
    isSaving.current = true;
    const details = { model, fuelType, nickname: nickname.value, year: year.value };
    const error = await saveCar(details, existingCar);
    if (error === null) {
      goHome();
    } else {
      isSaving.current = false;
      setSaveError(error);
    }
  }

  const hasTextChanged =
    draft.nicknameText !== initialDraft.nicknameText || draft.yearText !== initialDraft.yearText;
  const hasVehicleChanged =
    existingCar !== null && (model !== existingCar.model || fuelType !== existingCar.fuelType);

  return {
    draft,
    hasUnsavedInput: hasTextChanged || hasVehicleChanged,
    hasNicknameError: !nickname.isValid,
    hasYearError: wasSubmitted && !year.isValid,
    saveError,
    updateDraft,
    selectModel,
    submitDraft,
  };
}
