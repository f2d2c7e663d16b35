import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import type { Photo } from '@/services/imagePicker';
import { createStyles, RADII, SPACING } from '@/theme';

import { clampZoom, scaleZoom, type Size, type Zoom } from '../zoom';

const BUTTON_ZOOM_FACTOR = 1.5;
const DOUBLE_TAP_SCALE = 2;
const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

interface ZoomablePhotoProps {
  photo: Photo;
  isExpanded: boolean;
  onToggleExpanded(): void;
}

/** Pinch, drag and double tap. The zoom buttons show only when expanded, where they cover no text. */
export function ZoomablePhoto({ photo, isExpanded, onToggleExpanded }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pane, setPane] = useState<Size>({ width: 1, height: 1 });
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const isSideways = rotationDegrees % 180 !== 0;
  const aspectRatio = isSideways ? photo.height / photo.width : photo.width / photo.height;
  // The image is fitted to the rotated frame before it turns, and so has to be scaled back up.
  const imageTransform = [
    { rotate: `${rotationDegrees}deg` },
    { scale: isSideways ? Math.max(aspectRatio, 1 / aspectRatio) : 1 },
  ];

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, pane, aspectRatio));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, pane, aspectRatio));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: SPACING.xl,
    onActivate: ({ x, y }) => {
      'worklet';
      const { scale } = zoom.get();
      const factor = (scale > 1 ? 1 : DOUBLE_TAP_SCALE) / scale;
      zoom.set(scaleZoom(zoom.get(), factor, { x, y }, pane, aspectRatio));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [zoom]);

  function resizePane({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setPane({ width, height });
      zoom.set(clampZoom(zoom.get(), { width, height }, aspectRatio));
    }
  }

  function rotatePhoto(): void {
    setRotationDegrees((rotationDegrees + 90) % 360);
    zoom.set(INITIAL_ZOOM);
  }

  function scaleFromCentre(factor: number): void {
    const centre = { x: pane.width / 2, y: pane.height / 2 };
    zoom.set(scaleZoom(zoom.get(), factor, centre, pane, aspectRatio));
  }

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pane} onLayout={resizePane}>
          <Animated.View style={[styles.photo, { aspectRatio }, photoStyle]}>
            {/* Android would otherwise decode the photo at the pane's size, too coarse to zoom. */}
            <Image
              accessible
              aria-label={t('scan.photo.label')}
              source={{ uri: photo.uri }}
              resizeMethod="none"
              resizeMode="contain"
              style={[styles.image, { transform: imageTransform }]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {isExpanded && (
          <>
            <IconButton
              icon="magnify-minus-outline"
              label={t('scan.photo.zoomOut')}
              onPress={() => scaleFromCentre(1 / BUTTON_ZOOM_FACTOR)}
            />
            <IconButton
              icon="magnify-plus-outline"
              label={t('scan.photo.zoomIn')}
              onPress={() => scaleFromCentre(BUTTON_ZOOM_FACTOR)}
            />
          </>
        )}
        <IconButton icon="rotate-right" label={t('scan.photo.rotate')} onPress={rotatePhoto} />
        <IconButton
          icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
          label={t(isExpanded ? 'scan.photo.collapse' : 'scan.photo.expand')}
          onPress={onToggleExpanded}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  pane: { flex: 1, justifyContent: 'center' },
  photo: { width: '100%', pointerEvents: 'none' },
  image: { flex: 1 },
  controls: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
