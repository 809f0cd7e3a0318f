import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, spacing } from '../../constants';
import {
  drag,
  fitInside,
  framedSize,
  zoomBy,
  type Crop,
  type Size,
} from '../../utils/listings/crop';

/** The photo is laid out once at this size and then only transformed, so it is decoded once. */
const LAID_OUT = { width: 720, height: 720 };

interface CropStageProps {
  uri: string;
  crop: Crop;
  onChange(change: (crop: Crop) => Crop): void;
}

/** A fixed frame, under which the photo is dragged and pinched. */
export function CropStage({ uri, crop, onChange }: CropStageProps) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const room = {
    width: Math.max(0, stage.width - spacing.xl),
    height: Math.max(0, stage.height - spacing.xl),
  };
  const framed = framedSize(crop);
  const frame = fitInside(room, framed.width / framed.height);
  const pointsPerPixel = frame.width / framed.width;
  const photo = fitInside(LAID_OUT, crop.photo.width / crop.photo.height);

  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        onChange((now) => drag(now, changeX / pointsPerPixel, changeY / pointsPerPixel)),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onChange((now) => zoomBy(now, scaleChange))),
  );
  const transform = [
    { translateX: (stage.width - photo.width) / 2 - crop.x * pointsPerPixel },
    { translateY: (stage.height - photo.height) / 2 - crop.y * pointsPerPixel },
    { rotate: `${crop.degrees}deg` },
    { scale: (crop.photo.width * pointsPerPixel) / photo.width },
  ];

  return (
    <GestureDetector gesture={gestures}>
      <View
        accessible
        role="img"
        aria-label={t('listing.crop.stage')}
        collapsable={false}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        style={styles.stage}
      >
        <View style={[styles.photo, photo, { transform }]}>
          <Image source={{ uri }} accessibilityLabel="" contentFit="fill" style={photo} />
        </View>
        <View style={styles.shade} />
        <View style={styles.middle}>
          <View style={styles.shade} />
          <View style={[styles.frame, frame]}>
            <View style={[styles.thirds, styles.columns]} />
            <View style={[styles.thirds, styles.rows]} />
          </View>
          <View style={styles.shade} />
        </View>
        <View style={styles.shade} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.ink },
  photo: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  shade: { flex: 1, backgroundColor: colors.ink, opacity: 0.7 },
  middle: { flexDirection: 'row' },
  frame: { borderWidth: 2, borderColor: colors.surface },
  thirds: { position: 'absolute', borderColor: colors.surface, opacity: 0.5 },
  columns: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rows: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
