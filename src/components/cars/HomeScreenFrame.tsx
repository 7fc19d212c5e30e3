import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { getArtworkCatalog } from '../../services/catalog';
import { RADIUS, SPACE } from '../../theme/metrics';
import { LAMP_COLORS, TILE_COLORS } from '../../theme/palette';
import { ActionButton } from '../ui/ActionButton';
import { ArtworkImage } from '../ui/ArtworkImage';
import { GlyphButton } from '../ui/GlyphButton';
import { ScreenFrame } from '../ui/ScreenFrame';

/** Home's bars: the app's mark, language and Settings above; Add car and Browse below. */
export function HomeScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { language, strings } = useDisplay();
  const changeSettings = useChangeSettings();
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  return (
    <ScreenFrame
      hasOwnScrolling
      title={strings.common.appName}
      subtitle={strings.home.tagline}
      leading={
        <View style={styles.mark}>
          <ArtworkImage artwork={getArtworkCatalog().appMark} color={LAMP_COLORS.amber} size={30} />
        </View>
      }
      actions={
        <>
          <ActionButton
            variant="text"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => changeSettings({ language: otherLanguage })}
            style={styles.languageButton}
          />
          <GlyphButton
            glyph="settings-outline"
            label={strings.settings.title}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      footer={
        <>
          <ActionButton
            glyph="add"
            label={strings.home.addCar}
            onPress={() => router.navigate('/cars/new')}
          />
          <ActionButton
            variant="outlined"
            label={strings.home.browse}
            onPress={() => router.navigate('/browse')}
          />
        </>
      }
    >
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mark: {
    marginLeft: 12,
    marginRight: SPACE.sm,
    padding: 5,
    borderRadius: RADIUS.lg,
    backgroundColor: TILE_COLORS.background,
  },
  languageButton: { justifyContent: 'center' },
});
