import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';

interface FillImageProps extends Pick<ImageProps, 'resizeMode' | 'blurRadius'> {
  uri: string | undefined;
  /** Shown without a `uri`, and when the image cannot be decoded. */
  fallback?: ReactNode;
}

/** A decorative image that covers its parent. The parent carries the label. */
export function FillImage({ uri, fallback, ...imageProps }: FillImageProps): ReactNode {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      {uri === undefined || uri === failedUri ? (
        fallback
      ) : (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode="cover"
          // Android then decodes at the view's size, and not the file's.
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}
