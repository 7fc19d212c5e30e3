interface AnchorProps {
  role: 'link';
  href: string;
  hrefAttrs: { target?: string; rel?: string };
}

/** Returns the props that make react-native-web render a Pressable as an anchor to `url`. */
export function useLinkProps(url: string | undefined): AnchorProps | null {
  if (url === undefined) {
    return null;
  }
  const hrefAttrs = url.startsWith('tel:') ? {} : { target: '_blank', rel: 'noopener noreferrer' };
  return { role: 'link', href: url, hrefAttrs };
}
