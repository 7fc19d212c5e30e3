import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { OPENSTREETMAP_COPYRIGHT_URL } from '../../services/externalLinks';
import type { NearbyResult } from '../../services/nearbyPlaces';
import type { Coordinates } from '../../types/place';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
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
    return <Notice isAlert lead={nearby.noResults}>{`\n${nearby.noResultsHint}`}</Notice>;
  }

  const MapComponent = isOffline ? PlacePlot : PlaceMap;
  const radiusText =
    radiusKm === requestedRadiusKm
      ? nearby.within(radiusKm)
      : nearby.widened(requestedRadiusKm, radiusKm);
  return (
    <>
      <Notice isAlert>{`${radiusText} ${nearby.distanceOrigin[places[0].distanceOrigin]}`}</Notice>
      <MapComponent places={places} position={position} />
      {places.map((place, index) => (
        <PlaceCard key={place.id} place={place} markerNumber={index + 1} />
      ))}
      <Notice>{nearby.shortList}</Notice>
      <ActionButton variant="text" label={nearby.credit} url={OPENSTREETMAP_COPYRIGHT_URL} />
    </>
  );
}
