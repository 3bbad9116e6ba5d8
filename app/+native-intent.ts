/** Any app can send a link, so every link only opens Record, whatever it asks for. */
export function redirectSystemPath(): string {
  return '/record';
}
