import { Linking, type PressableProps } from 'react-native';

import { useDisplay } from '../contexts/DisplayContext';
import { useShowToast } from '../contexts/ToastContext';

/** Returns the props that make a Pressable open `url` in the dialer, maps app or browser. */
export function useLinkProps(url: string | undefined): PressableProps | null {
  const { strings } = useDisplay();
  const showToast = useShowToast();
  if (url === undefined) {
    return null;
  }
  return {
    role: 'link',
    onPress: () => Linking.openURL(url).catch(() => showToast(strings.common.linkFailed(url))),
  };
}
