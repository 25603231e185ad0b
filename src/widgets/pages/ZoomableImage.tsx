import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Image, StyleSheet, View, type LayoutRectangle} from 'react-native';
import {scheduleOnRN} from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import {layoutStyles} from '../../shared/ui';
import {MAX_ZOOM, MIN_ZOOM} from './zoomLevels';

// An image is decoded at its layout size. Laying it out larger keeps small print sharp when zoomed.
const DECODE_SCALE = 3;
const DEFAULT_ASPECT_RATIO = 3 / 4;
const TOP_LEFT = {x: 0, y: 0};

export type ZoomableImageProps = {
  uri: string;
  label: string;
  zoom: number;
  onZoomChange: (zoom: number) => void;
  onSwipe?: (direction: SwipeDirection) => void;
  onError: () => void;
};

export const ZoomableImage = ({
  uri,
  label,
  zoom,
  onZoomChange,
  onSwipe,
  onError,
}: ZoomableImageProps): ReactNode => {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const {resolution} = useImageResolution({uri});
  const aspectRatio = resolution
    ? resolution.width / resolution.height
    : DEFAULT_ASPECT_RATIO;
  const size = frame && fitContainer(aspectRatio, frame);

  useEffect(() => {
    const currentZoom = zoomRef.current?.getState().scale;
    if (currentZoom !== zoom) {
      // The first step keeps the start of the text in view; later ones keep the centre.
      zoomRef.current?.zoom(
        zoom,
        currentZoom === MIN_ZOOM ? TOP_LEFT : undefined,
      );
    }
  }, [zoom]);

  // ResumableZoom calls `onSwipe` on the UI thread, unlike `onGestureEnd`.
  const handleSwipe = (direction: SwipeDirection) => {
    'worklet';
    if (onSwipe) {
      scheduleOnRN(onSwipe, direction);
    }
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={layoutStyles.fill}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      {size && (
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          maxScale={MAX_ZOOM}
          onSwipe={handleSwipe}
          onGestureEnd={() =>
            onZoomChange(zoomRef.current?.getState().scale ?? zoom)
          }
        >
          <View style={[styles.page, size]}>
            <Image
              source={{uri}}
              resizeMode="contain"
              onError={onError}
              style={[
                styles.image,
                {
                  width: size.width * DECODE_SCALE,
                  height: size.height * DECODE_SCALE,
                },
              ]}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {alignItems: 'center', justifyContent: 'center'},
  image: {transform: [{scale: 1 / DECODE_SCALE}]},
});
