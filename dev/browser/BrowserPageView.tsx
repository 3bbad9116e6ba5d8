import type { PageViewProps } from '@/device/pageView';
import type { ReactNode } from 'react';

export function BrowserPageView({ html, label, paper, scale }: PageViewProps): ReactNode {
  return (
    <div role="group" aria-label={label} tabIndex={0} style={{ flex: 1, overflow: 'auto' }}>
      <div style={{ width: paper.width * scale, height: paper.height * scale, overflow: 'hidden' }}>
        <iframe
          sandbox=""
          title={label}
          srcDoc={html}
          style={{ ...paper, border: 0, scale, transformOrigin: '0 0', pointerEvents: 'none' }}
        />
      </div>
    </div>
  );
}
