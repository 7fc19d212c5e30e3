import { useState, type ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import type { NearbyLookup } from '../../hooks/useNearbyLookup';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { CityOrPinForm } from './CityOrPinForm';

/** The only control that can show the permission prompt, so the reason always precedes it. */
function LocationRequest({
  isPrimary,
  onPress,
}: {
  isPrimary?: boolean;
  onPress: () => void;
}): ReactNode {
  const { nearby } = useDisplay().strings;
  return (
    <>
      <AppText size="small" isSecondary>
        {nearby.reason}
      </AppText>
      <ActionButton
        variant={isPrimary ? 'filled' : 'text'}
        glyph="locate"
        label={nearby.useLocation}
        onPress={onPress}
      />
    </>
  );
}

/** The two ways to give an origin: the device's position, or a city or PIN. */
export function LookupControls({ lookup }: { lookup: NearbyLookup }): ReactNode {
  const { nearby } = useDisplay().strings;
  const [prefersText, setPrefersText] = useState(false);
  const error = lookup.state.status === 'no-position' ? lookup.state.error : null;
  const isFirstUse = error === 'undetermined';
  const hasLocationFailed = error !== null && !isFirstUse;
  const showsTextForm = prefersText || error !== null;
  const { searchByPosition } = lookup;

  return (
    <>
      {hasLocationFailed && <Notice isAlert>{nearby.locationError[error]}</Notice>}
      {isFirstUse && <LocationRequest isPrimary onPress={searchByPosition} />}
      {showsTextForm ? (
        <CityOrPinForm onEdit={() => setPrefersText(true)} onSearch={lookup.searchByText} />
      ) : (
        <ActionButton
          variant="text"
          glyph="create-outline"
          label={nearby.typeInstead}
          onPress={() => setPrefersText(true)}
        />
      )}
      {(hasLocationFailed || lookup.isTextSearch) && <LocationRequest onPress={searchByPosition} />}
    </>
  );
}
