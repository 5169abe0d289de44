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
      // The files are local, so a cache would only hold on to memory, and to pages that have been deleted.
      cachePolicy="none"
      contentFit="contain"
      style={styles.image}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
