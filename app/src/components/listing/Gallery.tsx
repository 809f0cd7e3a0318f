import type { Photo as ListingPhoto } from '@stockbed/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../constants';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncStatus } from '../../stores/syncStatus';
import { Badge, Icon, Photo, Text, Touchable } from '../ui';

const UPLOAD_LOOKS = {
  local: { icon: 'phone-portrait-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  failed: { icon: 'refresh', tone: 'warning' },
} as const;

const SHARE_OF_SCREEN = 0.31;

/** Filling the width with an upright photo would cut off a tree's crown and its pot. */
const fitOf = ({ width, height }: ListingPhoto) => (width > height ? 'cover' : 'contain');

export function Gallery({ photos }: { photos: ListingPhoto[] }) {
  const { t } = useTranslation();
  const pages = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  // On a small phone, a rejection's reason must still show without scrolling.
  const height = Math.round(useSafeAreaFrame().height * SHARE_OF_SCREEN);
  const [page, setPage] = useState(0);
  const uploadingKey = useSyncStatus((status) => status.uploadingKey);
  const uploads = useLocalQuery(
    ['uploadStates', uploadingKey],
    ({ outbox }) => outbox.uploadStates(uploadingKey),
    { keepPrevious: true },
  );
  const nameOf = (index: number) =>
    t('listing.photos.position', { position: index + 1, total: photos.length });

  if (photos.length === 0) {
    return (
      <View style={styles.none}>
        <Icon name="camera-outline" size={28} color="muted" />
        <Text variant="callout" color="muted">
          {t('listing.photos.none')}
        </Text>
      </View>
    );
  }
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => {
          const state = uploads.data?.[photo.key] ?? 'done';
          return (
            <View key={index} style={{ width, height }}>
              <Photo
                photo={photo}
                size="full"
                contentFit={fitOf(photo)}
                label={nameOf(index)}
                style={styles.fill}
              />
              {state !== 'done' && (
                <View style={styles.upload}>
                  <Badge {...UPLOAD_LOOKS[state]} label={t(`listing.photos.upload.${state}`)} />
                </View>
              )}
            </View>
          );
        })}
      </ScrollView>
      {photos.length > 1 && (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
          {photos.map((photo, index) => (
            <Touchable
              key={index}
              aria-label={nameOf(index)}
              onPress={() => pages.current?.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === page && styles.current]}
            >
              <Photo photo={photo} style={styles.small} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  none: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },

  fill: { flex: 1 },
  upload: { position: 'absolute', left: spacing.md, bottom: spacing.sm },
  strip: { backgroundColor: colors.surface },
  thumbnails: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  thumbnail: {
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.surface,
  },
  small: { width: sizes.touch, height: sizes.touch, borderRadius: radius.badge },
  current: { borderColor: colors.accent },
});
