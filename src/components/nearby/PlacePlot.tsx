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

/** Places located by one PIN share a point, and so share a marker such as "2–5". */
function createPlaceMarkers(places: NearbyPlace[]): { point: Coordinates; label: string }[] {
  const pointKeys = places.map(({ lat, lon }) => `${lat},${lon}`);
  return [...new Set(pointKeys)].map((key) => {
    const [first, last] = [pointKeys.indexOf(key), pointKeys.lastIndexOf(key)];
    return {
      point: places[first],
      label: first === last ? `${first + 1}` : `${first + 1}–${last + 1}`,
    };
  });
}

/** Plots the places to scale without map tiles, so it contacts no host. */
export function PlacePlot({ places, position }: PlaceMapProps): ReactNode {
  const { palette, strings } = useDisplay();
  const markers = [
    ...createPlaceMarkers(places).map((marker) => ({ ...marker, color: palette.primary })),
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
        <View style={[styles.gridLines, styles.columns, { borderColor: palette.divider }]} />
        <View style={[styles.gridLines, styles.rows, { borderColor: palette.divider }]} />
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
      <AppText size="caption" isSecondary align="center">
        {strings.nearby.plotCaption}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'center', width: PLOT_SIZE + MARKER_SIZE, height: PLOT_SIZE + MARKER_SIZE },
  gridLines: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  columns: { left: '33%', right: '33%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { top: '33%', bottom: '33%', borderTopWidth: 1, borderBottomWidth: 1 },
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
