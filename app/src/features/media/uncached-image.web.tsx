import type { CSSProperties, ReactElement } from 'react';
import type { UncachedImageProps } from './uncached-image';

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export function UncachedImage({ uri, fit }: UncachedImageProps): ReactElement {
  return <img src={uri} alt="" decoding="async" draggable={false} style={{ ...FILL_STYLE, objectFit: fit }} />;
}
