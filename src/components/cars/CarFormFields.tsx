import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import type { CarForm } from '../../hooks/useCarForm';
import { formatModelName } from '../../i18n/formatters';
import { getMaxYear, MAX_NICKNAME_LENGTH, MIN_YEAR } from '../../services/carRules';
import { getBrand } from '../../services/catalog';
import type { Model } from '../../types/vehicle';
import { AppText } from '../ui/AppText';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { FormField } from '../ui/FormField';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { BrandLogo } from './BrandLogo';

interface Props {
  form: CarForm;
  model: Model;
  onChangeModel: () => void;
}

export function CarFormFields({ form, model, onChangeModel }: Props): ReactNode {
  const { carForm, fuel, picker } = useDisplay().strings;
  const { draft, updateDraft } = form;
  return (
    <>
      <ListRow
        leading={<BrandLogo brand={getBrand(model)} />}
        title={formatModelName(model)}
        subtitle={carForm.change}
        onPress={onChangeModel}
      />
      <Section title={carForm.fuel}>
        <ChoiceGroup
          label={carForm.fuel}
          choices={model.fuelTypes.map((value) => ({ value, label: fuel[value] }))}
          selectedValue={draft.fuelType}
          onSelect={(fuelType) => updateDraft({ fuelType })}
        />
        {model.equipment.length > 0 && (
          <AppText size="small" isSecondary>
            {picker.fuelHint}
          </AppText>
        )}
      </Section>
      <FormField
        label={carForm.nickname}
        placeholder={carForm.nicknamePlaceholder}
        value={draft.nicknameText}
        onChangeText={(nicknameText) => updateDraft({ nicknameText })}
        error={form.hasNicknameError ? carForm.nicknameTooLong(MAX_NICKNAME_LENGTH) : null}
      />
      <FormField
        label={carForm.year}
        hint={carForm.yearHint}
        inputMode="numeric"
        value={draft.yearText}
        onChangeText={(yearText) => updateDraft({ yearText })}
        onSubmitEditing={form.submitDraft}
        error={form.hasYearError ? carForm.yearInvalid(MIN_YEAR, getMaxYear()) : null}
      />
    </>
  );
}
