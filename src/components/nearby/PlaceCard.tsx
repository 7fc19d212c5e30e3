import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { joinParts } from '../../i18n/formatters';
import { getCallUrl, getDirectionsUrl } from '../../services/externalLinks';
import { SPACE } from '../../theme/metrics';
import type { NearbyPlace } from '../../types/place';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

interface Props {
  place: NearbyPlace;
  /** The number on this place's map marker. */
  markerNumber: number;
}

export function PlaceCard({ place, markerNumber }: Props): ReactNode {
  const { palette, strings } = useDisplay();
  const { nearby } = strings;
  const kindLabel = nearby.kind[place.kind];
  const formatDistance = place.isApproximate ? nearby.approximateDistance : nearby.distance;
  return (
    <Panel testID="place">
      <Touchable url={getDirectionsUrl(place)} style={styles.summary}>
        <AppText isBold>
          {markerNumber}. {place.name ?? kindLabel}
        </AppText>
        <AppText size="small">
          {joinParts([kindLabel, formatDistance(place.distanceKm.toFixed(1))])}
        </AppText>
        <AppText size="small" isSecondary>
          {place.address || nearby.noAddress}
        </AppText>
        <AppText size="caption" isSecondary>
          {joinParts([nearby.sourceYear(place.sourceYear), place.phone === null && nearby.noPhone])}
        </AppText>
        <View style={styles.directions}>
          <Glyph name="navigate" size={16} color={palette.primary} />
          <AppText size="small" isBold color={palette.primary}>
            {nearby.directions}
          </AppText>
        </View>
      </Touchable>
      {place.phone !== null && (
        <ActionButton
          variant="outlined"
          glyph="call"
          label={strings.call.call(place.phone)}
          url={getCallUrl(place.phone)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  directions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: SPACE.xs },
});
