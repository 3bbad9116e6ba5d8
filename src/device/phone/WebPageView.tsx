import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from '../pageView';

// The library hands any address outside this list to the system, so the list lets all through
// and `isOwnPage` refuses them.
const ANY_ORIGIN = ['*'];
const isOwnPage = ({ url }: { url: string }): boolean => url === 'about:blank';
/** iOS would turn a phone number into a link. Android's native view takes only a list. */
const NO_DETECTORS: 'none'[] = ['none'];

export function WebPageView({ html, label, paper, scale }: PageViewProps): ReactNode {
  const viewport = `<meta name="viewport" content="width=${paper.width},initial-scale=${scale}">`;
  return (
    <WebView
      aria-label={label}
      source={{ html: html.replace('<head>', `<head>${viewport}`) }}
      javaScriptEnabled={false}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      dataDetectorTypes={NO_DETECTORS}
      allowsLinkPreview={false}
      // Android's large-text setting would overflow the laid-out page.
      textZoom={100}
      minimumFontSize={1}
    />
  );
}
