import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeleteButton } from '../components/cars/DeleteButton';
import { ChoiceGroup, type ChoiceGroupProps } from '../components/ui/ChoiceGroup';
import { ListRow } from '../components/ui/ListRow';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { Section } from '../components/ui/Section';
import { useCars } from '../contexts/CarsContext';
import { useDisplay } from '../contexts/DisplayContext';
import { useSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { LANGUAGES } from '../types/language';
import { RADII_KM, TEXT_SIZES, THEME_NAMES } from '../types/settings';

function Setting<T>(props: ChoiceGroupProps<T>): ReactNode {
  return (
    <Section title={props.label}>
      <ChoiceGroup {...props} />
    </Section>
  );
}

export function SettingsPage(): ReactNode {
  const { about, nearby, settings: labels } = useDisplay().strings;
  const { settings } = useSettings();
  const changeSettings = useChangeSettings();
  const { deleteAllCars } = useCars();
  const showToast = useShowToast();
  const systemChoice = { value: null, label: labels.system };

  return (
    <ScreenFrame title={labels.title}>
      <Setting
        label={labels.language}
        choices={[
          systemChoice,
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        selectedValue={settings.language}
        onSelect={(language) => changeSettings({ language })}
      />
      <Setting
        label={labels.textSize}
        choices={TEXT_SIZES.map((value) => ({ value, label: labels.textSizes[value] }))}
        selectedValue={settings.textSize}
        onSelect={(textSize) => changeSettings({ textSize })}
      />
      <Setting
        label={labels.theme}
        choices={[
          systemChoice,
          ...THEME_NAMES.map((value) => ({ value, label: labels.themes[value] })),
        ]}
        selectedValue={settings.theme}
        onSelect={(theme) => changeSettings({ theme })}
      />
      <Setting
        label={labels.radius}
        choices={RADII_KM.map((value) => ({ value, label: nearby.distance(String(value)) }))}
        selectedValue={settings.radiusKm}
        onSelect={(radiusKm) => changeSettings({ radiusKm })}
      />
      <ListRow
        glyph="information-circle-outline"
        title={about.title}
        onPress={() => router.navigate('/about')}
      />
      <DeleteButton
        label={labels.clearCars}
        confirmation={{
          title: labels.clearTitle,
          body: labels.clearBody,
          confirmLabel: labels.clearConfirm,
        }}
        onDelete={() => deleteAllCars().then(() => showToast(labels.cleared))}
      />
    </ScreenFrame>
  );
}
