import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { screenSize } from '../../domain/pages/html';
import type { PageViewProps } from './pageViewProps';

/** The web view fits the page to its own width, and can be pinched. */
export function PageView({ html, pages, label, zoomed, onShown }: PageViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      scrollEnabled={zoomed}
      contentContainerStyle={[styles.pages, zoomed && { width: screenSize(pages).width }]}
    >
      <WebView
        // It works out its scale when it loads.
        key={String(zoomed)}
        aria-label={label}
        source={{ html }}
        javaScriptEnabled={false}
        textZoom={100}
        // An address outside the whitelist would be handed to the system, so all go to the check below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        onLoad={onShown}
        style={styles.view}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pages: { width: '100%', minWidth: '100%' },
  view: { backgroundColor: 'transparent' },
});
