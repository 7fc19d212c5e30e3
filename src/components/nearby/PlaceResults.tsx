import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { OPENSTREETMAP_COPYRIGHT_URL } from '../../services/externalLinks';
import type { NearbyResult } from '../../services/nearbyPlaces';
import type { Coordinates } from '../../types/place';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { PlaceCard } from './PlaceCard';
import { PlaceMap } from './PlaceMap';
import { PlacePlot } from './PlacePlot';

interface Props {
  result: NearbyResult;
  position: Coordinates | null;
  requestedRadiusKm: number;
  isOffline: boolean;
}

export function PlaceResults({ result, position, requestedRadiusKm, isOffline }: Props): ReactNode {
  const { nearby } = useDisplay().strings;
  const { places, radiusKm } = result;

  if (places.length === 0) {
    return (
      <Panel role="alert" aria-live="polite">
        <AppText isBold>{nearby.noResults}</AppText>
        <AppText size="small">{nearby.noResultsHint}</AppText>
      </Panel>
    );
  }

  const MapComponent = isOffline ? PlacePlot : PlaceMap;
  const radiusText =
    radiusKm === requestedRadiusKm
      ? nearby.within(radiusKm)
      : nearby.widened(requestedRadiusKm, radiusKm);
  return (
    <>
      <AppText role="status" aria-live="polite" size="small">
        {radiusText} {nearby.distanceOrigin[places[0].distanceOrigin]}
      </AppText>
      <MapComponent places={places} position={position} />
      {places.map((place, index) => (
        <PlaceCard key={place.id} place={place} markerNumber={index + 1} />
      ))}
      <Notice>{nearby.shortList}</Notice>
      <ActionButton variant="text" label={nearby.credit} url={OPENSTREETMAP_COPYRIGHT_URL} />
    </>
  );
}
