import { useState, type ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import type { NearbyLookup } from '../../hooks/useNearbyLookup';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { CityOrPinForm } from './CityOrPinForm';

/** The two ways to give an origin. The location button always has its reason above it. */
export function LookupControls({ lookup }: { lookup: NearbyLookup }): ReactNode {
  const { nearby } = useDisplay().strings;
  const [prefersText, setPrefersText] = useState(false);
  const problem = lookup.state.status === 'no-position' ? lookup.state.problem : null;
  const hasLocationFailed = problem !== null && problem !== 'undetermined';
  const showsTextForm = prefersText || hasLocationFailed;
  const showsLocationButton = problem !== null || lookup.isTextSearch;

  function searchByText(cityOrPin: string): void {
    setPrefersText(true);
    lookup.searchByText(cityOrPin);
  }

  function searchByPosition(): void {
    // Keeps an open form mounted, so that its text survives the attempt.
    setPrefersText(showsTextForm);
    lookup.searchByPosition();
  }

  return (
    <>
      {hasLocationFailed && <Notice isAlert>{nearby.locationProblem[problem]}</Notice>}
      {showsTextForm && <CityOrPinForm onSearch={searchByText} />}
      {showsLocationButton && (
        <>
          <AppText size="small" isQuiet>
            {nearby.reason}
          </AppText>
          <ActionButton
            variant={showsTextForm ? 'text' : 'filled'}
            glyph="locate"
            label={nearby.useLocation}
            onPress={searchByPosition}
          />
        </>
      )}
      {!showsTextForm && (
        <ActionButton
          variant="text"
          glyph="create-outline"
          label={nearby.typeInstead}
          onPress={() => setPrefersText(true)}
        />
      )}
    </>
  );
}
