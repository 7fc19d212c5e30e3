import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { UnknownModelScreen } from '../components/cars/UnknownModelScreen';
import { ManualWebView } from '../components/manuals/ManualWebView';
import { ActionButton } from '../components/ui/ActionButton';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useDisplay } from '../contexts/DisplayContext';
import { findManualLink, getManualPageUrl } from '../guidance/manuals';
import { useRouteParam } from '../hooks/useRouteParam';
import { useRouteVehicle } from '../hooks/useRouteVehicle';
import { getManuals } from '../services/catalog';
import { getVehicleHref } from '../services/navigation';

/** Takes a model id, never a URL, so it can open only the catalog's links. */
export function ManualViewerPage(): ReactNode {
  const { language, strings } = useDisplay();
  const { manual } = strings;
  const { model, year } = useRouteVehicle();
  const iconId = useRouteParam('icon');

  if (model === null) {
    return <UnknownModelScreen />;
  }
  const link = findManualLink(model, year);
  if (link === null) {
    return <Redirect href={getVehicleHref('/manuals', { model })} />;
  }

  const url = getManualPageUrl(link, getManuals(), iconId);
  return (
    <ScreenFrame
      hasOwnScrolling
      title={manual.name(model.name)}
      subtitle={link.note?.[language]}
      footer={<ActionButton glyph="open-outline" label={manual.openInBrowser} url={url} />}
    >
      <ManualWebView url={url} />
    </ScreenFrame>
  );
}
