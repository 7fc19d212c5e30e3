import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { MAX_INPUT_LENGTH } from '../../utils/text';
import { AppText, useFontSize } from './AppText';

interface Props extends TextInputProps {
  label: string;
  error: string | null;
  hint?: string;
}

export function FormField({ label, error, hint, ...inputProps }: Props): ReactNode {
  const { palette } = useDisplay();
  useAnnouncement(error);
  const inputStyle = {
    fontSize: useFontSize('body'),
    color: palette.text,
    backgroundColor: palette.field,
    borderColor: error === null ? palette.outline : palette.danger,
  };
  return (
    <View style={styles.field}>
      <AppText isBold>{label}</AppText>
      <TextInput
        aria-label={label}
        maxLength={MAX_INPUT_LENGTH}
        autoCorrect={false}
        placeholderTextColor={palette.secondaryText}
        allowFontScaling={false}
        {...inputProps}
        style={[styles.input, inputStyle]}
      />
      {error !== null && (
        <AppText role="alert" size="small" isBold color={palette.danger}>
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText size="small" isSecondary>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
});
