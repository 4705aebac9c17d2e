import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

const ZOOM_FACTOR = 2.5;

type Props = {
  uri: string;
  label: string;
  aspectRatio: number;
  isZoomed: boolean;
};

/** Fits the image, or enlarges it about its centre in a scrolling area. */
export function ZoomableImage({ uri, label, aspectRatio, isZoomed }: Props) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const width = Math.floor(
    Math.min(frame.width, frame.height * aspectRatio) *
      (isZoomed ? ZOOM_FACTOR : 1),
  );
  const height = Math.floor(width / aspectRatio);

  const centerImage = () => {
    const x = Math.max(0, width - frame.width) / 2;
    const y = Math.max(0, height - frame.height) / 2;
    verticalRef.current?.scrollTo({ y, animated: false });
    horizontalRef.current?.scrollTo({ x, animated: false });
  };

  return (
    <View
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      <ScrollView
        ref={verticalRef}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.column}
        maximumZoomScale={ZOOM_FACTOR}
      >
        <ScrollView
          ref={horizontalRef}
          horizontal
          tabIndex={isZoomed ? 0 : -1}
          contentContainerStyle={styles.row}
        >
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width, height }}
            onLayout={centerImage}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { flexGrow: 1 },
  row: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
