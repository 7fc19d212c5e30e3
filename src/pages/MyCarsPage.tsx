import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarCard } from '../components/cars/CarCard';
import { HomeScreenFrame } from '../components/cars/HomeScreenFrame';
import { StorageNotices } from '../components/cars/StorageNotices';
import { DashboardIllustration } from '../components/lamps/DashboardIllustration';
import { AppText } from '../components/ui/AppText';
import { ListRow } from '../components/ui/ListRow';
import { LongList } from '../components/ui/LongList';
import { useCars } from '../contexts/CarsContext';
import { useDisplay } from '../contexts/DisplayContext';
import { getVehicleHref } from '../services/navigation';
import { SPACE } from '../theme/metrics';

function Welcome(): ReactNode {
  const { home } = useDisplay().strings;
  return (
    <View style={styles.welcome}>
      <DashboardIllustration />
      <AppText headingLevel={2} size="title" align="center">
        {home.emptyTitle}
      </AppText>
      <AppText isSecondary align="center">
        {home.emptyBody}
      </AppText>
    </View>
  );
}

export function MyCarsPage(): ReactNode {
  const { strings } = useDisplay();
  const { cars, hasReadFailed } = useCars();
  // With several cars the fuel is asked, because emergency advice differs for an electric car.
  const emergencyHref = getVehicleHref('/emergencies', cars.length === 1 ? cars[0] : {});
  return (
    <HomeScreenFrame>
      <LongList
        data={cars}
        renderItem={({ item }) => <CarCard car={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <StorageNotices />
            {cars.length > 0 && <AppText headingLevel={2}>{strings.home.myCars}</AppText>}
          </View>
        }
        ListEmptyComponent={hasReadFailed ? null : <Welcome />}
        ListFooterComponent={
          <>
            <ListRow
              glyph="flame-outline"
              title={strings.emergency.link}
              onPress={() => router.navigate(emergencyHref)}
            />
            <ListRow
              glyph="book-outline"
              title={strings.manual.listTitle}
              onPress={() => router.navigate('/manuals')}
            />
          </>
        }
      />
    </HomeScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingTop: 12, paddingBottom: SPACE.sm },
  welcome: { gap: 12, paddingBottom: SPACE.sm },
});
