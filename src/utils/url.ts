function getHttpsOrigin(url: string): string | undefined {
  return /^https:\/\/[^/?#]+/i.exec(url)?.[0].toLowerCase();
}

/** Returns true when both URLs are https and have the same host and port. */
export function isSameOrigin(url: string, otherUrl: string): boolean {
  const origin = getHttpsOrigin(url);
  return origin !== undefined && origin === getHttpsOrigin(otherUrl);
}

export function isPdfUrl(url: string): boolean {
  return /\.pdf($|[?#])/i.test(url);
}
