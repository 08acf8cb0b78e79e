import type { CSSProperties } from 'react';

import type { PaperViewProps } from './PaperView';

export function PaperView({ html, label }: PaperViewProps) {
  return <iframe title={label} srcDoc={html} sandbox="allow-same-origin" style={fill} />;
}

const fill: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };
