import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../components/ui/ListRow';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { TextSection } from '../components/ui/Section';
import { useDisplay } from '../contexts/DisplayContext';
import { getVehicleCatalog } from '../services/catalog';
import { OPENSTREETMAP_COPYRIGHT_URL } from '../services/externalLinks';

export function AboutBattiPage(): ReactNode {
  const { about, detail, nearby, privacy } = useDisplay().strings;
  const versions = about.versions(Constants.expoConfig?.version ?? '', getVehicleCatalog().version);
  return (
    <ScreenFrame title={about.title} subtitle={versions}>
      <TextSection title={about.safety} body={detail.disclaimer} />
      <TextSection {...about.authorship} />
      <TextSection {...about.sources} />
      <TextSection {...about.credits} />
      <View>
        <ListRow glyph="map-outline" title={nearby.credit} url={OPENSTREETMAP_COPYRIGHT_URL} />
        <ListRow
          glyph="lock-closed-outline"
          title={privacy.title}
          onPress={() => router.navigate('/about/privacy')}
        />
        <ListRow
          glyph="document-text-outline"
          title={about.licenses}
          onPress={() => router.navigate('/about/licenses')}
        />
      </View>
    </ScreenFrame>
  );
}
