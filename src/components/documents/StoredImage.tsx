import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../app/core/services';

type StoredImageProps = Omit<ImageProps, 'source' | 'cachePolicy'> & {
  /** Relative to the app's folder, as records store it. */
  uri: string;
};

/** One of the library's images. Unless it is given a style, it fills its parent. */
export default function StoredImage({ uri, ...imageProps }: StoredImageProps): ReactElement {
  const { files } = useServices();
  return (
    <Image
      source={{ uri: files.libraryUri(uri) }}
      // A disk cache would keep a copy of a page after it has been deleted.
      cachePolicy="memory"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
