import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { screenSize } from '../../domain/pages/html';
import type { PageViewProps } from './pageViewProps';

/** The frame keeps its true size and is scaled as a picture, so that nothing in it is laid out anew. */
export function PageView({ html, pages, label, zoomed, onShown }: PageViewProps): ReactElement {
  const window = useWindowDimensions();
  const { width, height } = screenSize(pages);
  const scale = zoomed ? 1 : Math.min(1, window.width / width);
  return (
    <div
      role="region"
      aria-label={label}
      tabIndex={0}
      style={{ flex: 1, overflow: zoomed ? 'auto' : 'hidden auto' }}
    >
      <div style={{ width: width * scale, height: height * scale, margin: 'auto', overflow: 'hidden' }}>
        <iframe
          // A frame that loads again adds a step to the browser's history; a new frame does not.
          key={html}
          title={label}
          sandbox=""
          srcDoc={html}
          tabIndex={-1}
          onLoad={onShown}
          style={{
            width,
            height,
            border: 0,
            colorScheme: 'light',
            pointerEvents: 'none',
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      </div>
    </div>
  );
}
