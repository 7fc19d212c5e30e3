import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { isValidCityOrPin } from '../../services/nearbyPlaces';
import { ActionButton } from '../ui/ActionButton';
import { FormField } from '../ui/FormField';

interface Props {
  onEdit: () => void;
  onSearch: (cityOrPin: string) => void;
}

export function CityOrPinForm({ onEdit, onSearch }: Props): ReactNode {
  const { nearby } = useDisplay().strings;
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);

  function editText(nextText: string): void {
    setText(nextText);
    onEdit();
  }

  function submitText(): void {
    const isValid = isValidCityOrPin(text);
    setHasError(!isValid);
    if (isValid) {
      Keyboard.dismiss();
      onSearch(text);
    }
  }

  return (
    <>
      <FormField
        label={nearby.cityOrPin}
        placeholder={nearby.cityOrPinPlaceholder}
        enterKeyHint="search"
        value={text}
        onChangeText={editText}
        onSubmitEditing={submitText}
        error={hasError ? nearby.cityOrPinInvalid : null}
      />
      <ActionButton variant="outlined" glyph="search" label={nearby.search} onPress={submitText} />
    </>
  );
}
