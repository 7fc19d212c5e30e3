import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { recordPress } from '../../hooks/useIsJustOpenedByPress';
import { useLinkProps } from '../../hooks/useLinkProps';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

/** A control either runs a callback or opens an external URL. */
export type PressTarget =
  { onPress: () => void; url?: undefined } | { url: string; onPress?: undefined };

type Props = Omit<PressableProps, 'style' | 'onPress'> &
  PressTarget & { style?: StyleProp<ViewStyle> };

/** react-native-web activates only `role="button"` with Space, so other roles need a handler. */
function getSpaceKeyProps({ role, onPress }: Props): object | null {
  if (Platform.OS !== 'web' || (role !== 'radio' && role !== 'checkbox')) {
    return null;
  }
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key === ' ') {
        event.preventDefault();
        onPress?.();
      }
    },
  };
}

/** The base of every control: a minimum touch size and visible press feedback. */
export function Touchable(props: Props): ReactNode {
  const { url, style, onPress, ...pressableProps } = props;
  const linkProps = useLinkProps(url);

  function handlePress(): void {
    recordPress();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      {...pressableProps}
      {...linkProps}
      {...getSpaceKeyProps(props)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
