import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent with the photo, at full resolution for zooming and with no copy on disk. */
export function ScanImage({ uri }: { uri: string }): ReactNode {
  return (
    <Image
      alt=""
      source={uri}
      cachePolicy="memory"
      allowDownscaling={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
