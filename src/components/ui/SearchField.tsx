import { useCallback, type ReactNode } from 'react';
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
  onFocusChange?: (isFocused: boolean) => void;
  testID?: string;
}

export function SearchField({
  label,
  example,
  value,
  onChangeText,
  onFocusChange,
  testID,
}: Props): ReactNode {
  const { palette, strings, textScale } = useDisplay();
  const fontSize = useFontSize('body', MAX_BAR_TEXT_SCALE);
  const clearText = useCallback(() => onChangeText(''), [onChangeText]);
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
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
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
      <Glyph name="search" size={20} color={palette.secondaryText} style={styles.searchGlyph} />
      {/* Hidden rather than unmounted, so that the first keystroke does not have to mount it. */}
      <View style={value === '' ? styles.hidden : styles.clearButton}>
        <GlyphButton glyph="close" label={strings.common.clearText} onPress={clearText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
  input: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 40, borderRadius: RADIUS.lg },
  inputWithText: { paddingRight: MIN_TOUCH_SIZE },
  searchGlyph: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
  hidden: { display: 'none' },
});
