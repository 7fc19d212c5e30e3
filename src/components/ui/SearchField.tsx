import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { MAX_BAR_TEXT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { MAX_INPUT_LENGTH } from '../../utils/text';
import { useFontSize } from './AppText';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface Props {
  label: string;
  /** Shown in place of `label` while the field is empty, when the text size leaves room. */
  example?: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}

export function SearchField({ label, example, value, onChangeText, testID }: Props): ReactNode {
  const { palette, strings, textScale } = useDisplay();
  const fontSize = useFontSize('body', MAX_BAR_TEXT_SCALE);
  return (
    <View style={styles.container}>
      <TextInput
        testID={testID}
        role="searchbox"
        aria-label={label}
        placeholder={example && textScale <= 1 ? example : label}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        allowFontScaling={false}
        style={[
          styles.input,
          value !== '' && styles.inputWithText,
          { fontSize, color: palette.text, backgroundColor: palette.field },
        ]}
      />
      <View style={styles.searchGlyph}>
        <Glyph name="search" size={20} color={palette.secondaryText} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <GlyphButton
            glyph="close"
            label={strings.common.clearText}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
  input: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 40, borderRadius: RADIUS.lg },
  inputWithText: { paddingRight: MIN_TOUCH_SIZE },
  searchGlyph: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
