import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface UncachedImageProps {
  uri: string;
  fit: 'cover' | 'contain';
}

/** Fills its parent. The image loader's caches are off, because they would keep the plaintext. */
export function UncachedImage({ uri, fit }: UncachedImageProps): ReactElement {
  return (
    <Image source={{ uri }} recyclingKey={uri} contentFit={fit} cachePolicy="none" style={StyleSheet.absoluteFill} />
  );
}
