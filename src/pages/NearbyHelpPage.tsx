import { useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { HelplineList } from '../components/nearby/HelplineList';
import { LookupControls } from '../components/nearby/LookupControls';
import { PlaceResults } from '../components/nearby/PlaceResults';
import { ActionButton } from '../components/ui/ActionButton';
import { Notice } from '../components/ui/Notice';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { Section } from '../components/ui/Section';
import { useDisplay } from '../contexts/DisplayContext';
import { useSettings } from '../contexts/SettingsContext';
import { useIsOffline } from '../hooks/useIsOffline';
import { useNearbyLookup } from '../hooks/useNearbyLookup';
import { useRouteVehicle } from '../hooks/useRouteVehicle';
import { formatModelName } from '../i18n/formatters';
import { getBrand } from '../services/catalog';
import { SPACE } from '../theme/metrics';

/** Needs no valid vehicle: the national numbers and garages serve any car. */
export function NearbyHelpPage(): ReactNode {
  const { common, nearby, errors } = useDisplay().strings;
  const { radiusKm } = useSettings().settings;
  const { model, fuelType, isModelUnknown } = useRouteVehicle();
  const brand = model && getBrand(model);
  const isOffline = useIsOffline();
  const lookup = useNearbyLookup({ brand, fuelType, radiusKm });
  const { state } = lookup;
  const scrollRef = useRef<ScrollView>(null);

  /** The city form fills a small screen, so its results would appear out of sight. */
  function scrollToTextResults({ nativeEvent }: LayoutChangeEvent): void {
    if (lookup.isTextSearch) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACE.sm, animated: false });
    }
  }

  return (
    <ScreenFrame
      scrollRef={scrollRef}
      title={nearby.title}
      subtitle={model ? formatModelName(model) : undefined}
    >
      <HelplineList brand={brand} />
      {isModelUnknown && <Notice glyph="help-circle-outline">{errors.modelTitle}</Notice>}
      {brand?.serviceLocatorUrl && (
        <ActionButton
          variant="text"
          glyph="open-outline"
          label={nearby.locator(brand.name)}
          url={brand.serviceLocatorUrl}
        />
      )}
      {(isOffline || state.status === 'failed') && (
        <Notice isAlert isDanger glyph="cloud-offline-outline">
          {nearby.offline}
        </Notice>
      )}
      <Section title={isOffline ? nearby.stored : nearby.places}>
        <LookupControls lookup={lookup} />
        {state.status === 'searching' && (
          <Notice isAlert glyph="hourglass-outline">
            {nearby.searching}
          </Notice>
        )}
        {state.status === 'failed' && (
          <ActionButton variant="outlined" label={common.retry} onPress={lookup.retrySearch} />
        )}
      </Section>
      {state.status === 'found' && (
        <View onLayout={scrollToTextResults} style={{ gap: SPACE.sm }}>
          <PlaceResults
            result={state.result}
            position={state.position}
            requestedRadiusKm={radiusKm}
            isOffline={isOffline}
          />
        </View>
      )}
    </ScreenFrame>
  );
}
