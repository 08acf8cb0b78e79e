import { WebView } from 'react-native-webview';

export interface PaperViewProps {
  html: string;
  label: string;
}

/** Shows a page as it will be printed. No script runs in it, and nothing in it is a link. */
export function PaperView({ html, label }: PaperViewProps) {
  return (
    <WebView
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // Android would follow the system's text size, and break lines that the paper does not.
      textZoom={100}
      dataDetectorTypes={['none']}
      accessibilityLabel={label}
    />
  );
}
