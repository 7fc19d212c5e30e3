import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS } from '../../theme/metrics';
import type { Coordinates, NearbyPlace } from '../../types/place';
import { AppText, MaxTextScale } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { getMapBounds } from './mapBounds';

const PLOT_SIZE = 160;
const MARKER_SIZE = 26;

export interface PlaceMapProps {
  /** Must not be empty. */
  places: NearbyPlace[];
  /** The user's position, or null after a text search. */
  position: Coordinates | null;
}

/** Plots the places to scale without map tiles, so it contacts no host. */
export function PlacePlot({ places, position }: PlaceMapProps): ReactNode {
  const { palette, strings } = useDisplay();
  const markers = [
    ...places.map((point, index) => ({ point, label: `${index + 1}`, color: palette.primary })),
    ...(position ? [{ point: position, label: strings.nearby.you, color: palette.text }] : []),
  ].reverse();
  const { center, latSpan, lonSpan } = getMapBounds(markers.map(({ point }) => point));
  const lonScale = Math.cos((center.lat * Math.PI) / 180);
  const pixelsPerDegree = PLOT_SIZE / Math.max(latSpan, lonSpan * lonScale);

  function getMarkerOffset({ lat, lon }: Coordinates): ViewStyle {
    return {
      left: PLOT_SIZE / 2 + (lon - center.lon) * lonScale * pixelsPerDegree,
      top: PLOT_SIZE / 2 - (lat - center.lat) * pixelsPerDegree,
    };
  }

  return (
    <Panel testID="place-plot">
      <View accessible role="img" aria-label={strings.nearby.mapLabel} style={styles.plot}>
        <View style={[styles.ring, styles.outerRing, { borderColor: palette.divider }]} />
        <View style={[styles.ring, styles.innerRing, { borderColor: palette.divider }]} />
        <MaxTextScale value={1}>
          {markers.map(({ point, label, color }) => (
            <View
              key={label}
              style={[
                styles.marker,
                getMarkerOffset(point),
                { backgroundColor: color, borderColor: palette.surface },
              ]}
            >
              <AppText size="caption" isBold color={palette.onPrimary}>
                {label}
              </AppText>
            </View>
          ))}
        </MaxTextScale>
      </View>
      <AppText size="caption" isQuiet align="center">
        {strings.nearby.plotCaption}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', width: PLOT_SIZE + MARKER_SIZE, height: PLOT_SIZE + MARKER_SIZE },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.round },
  outerRing: { inset: 0 },
  innerRing: { inset: '25%' },
  marker: {
    position: 'absolute',
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
