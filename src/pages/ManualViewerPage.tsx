import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { UnknownModelScreen } from '../components/cars/UnknownModelScreen';
import { ManualWebView } from '../components/manuals/ManualWebView';
import { ActionButton } from '../components/ui/ActionButton';
import { EmptyState } from '../components/ui/EmptyState';
import { ScreenFrame, ScrollContent } from '../components/ui/ScreenFrame';
import { useDisplay } from '../contexts/DisplayContext';
import { useShowToast } from '../contexts/ToastContext';
import { findManualLink, getManualPageUrl } from '../guidance/manuals';
import { useIsOffline } from '../hooks/useIsOffline';
import { useRouteParam } from '../hooks/useRouteParam';
import { useRouteVehicle } from '../hooks/useRouteVehicle';
import { getManuals } from '../services/catalog';
import { getVehicleHref } from '../services/navigation';

/** Takes a model id, never a URL, so it can open only the catalog's links. */
export function ManualViewerPage(): ReactNode {
  const { language, strings } = useDisplay();
  const { common, manual } = strings;
  const showToast = useShowToast();
  const { model, year } = useRouteVehicle();
  const iconId = useRouteParam('icon');
  const isOffline = useIsOffline();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function retryLoad(): void {
    setHasLoadFailed(false);
    if (isOffline) {
      showToast(manual.stillOffline);
    }
  }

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
      {hasLoadFailed || isOffline ? (
        <ScrollContent>
          <EmptyState
            glyph="cloud-offline-outline"
            title={manual.unavailable}
            body={manual.unavailableBody}
          >
            <ActionButton variant="outlined" label={common.retry} onPress={retryLoad} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ManualWebView url={url} onLoadError={() => setHasLoadFailed(true)} />
      )}
    </ScreenFrame>
  );
}
