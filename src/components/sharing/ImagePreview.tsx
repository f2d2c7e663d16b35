import { useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, RADII } from '@/theme';

interface ImagePreviewProps {
  imageRef: Ref<View>;
  imageWidthPx: number;
  /** The width of the grid on which the image is designed. */
  designWidth: number;
  /** Renders the image, with each measurement of the design multiplied by `scale`. */
  children(scale: number): ReactNode;
}

/**
 * Lays an image out at exactly `imageWidthPx` device pixels, and shows it scaled to fit.
 * A capture at its natural size is then that wide and sharp on every phone. react-native-view-shot's
 * own `width` option is in points on iOS, and on Android it stretches the finished bitmap.
 */
export function ImagePreview({ imageRef, imageWidthPx, designWidth, children }: ImagePreviewProps) {
  const styles = useStyles();
  const imageWidth = imageWidthPx / useWindowDimensions().scale;
  const [imageHeight, setImageHeight] = useState(0);
  const [previewWidth, setPreviewWidth] = useState(0);
  const previewScale = previewWidth / imageWidth;
  return (
    <View
      onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
      style={[styles.preview, { height: imageHeight * previewScale }]}
    >
      <View style={[styles.scaler, { width: imageWidth, transform: [{ scale: previewScale }] }]}>
        <View
          ref={imageRef}
          collapsable={false}
          onLayout={({ nativeEvent }) => setImageHeight(nativeEvent.layout.height)}
        >
          {children(imageWidth / designWidth)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  scaler: { position: 'absolute', transformOrigin: 'top left' },
}));
