import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants';
import { useUploadStates } from '../../hooks/sync/useUploadStates';
import type { UploadState } from '../../services/outbox/queue';
import { Photo, ProgressBar, Section, Text } from '../ui';

const PICTURED = 8;

const COLORS: Record<UploadState, ColorName> = {
  local: 'muted',
  uploading: 'accent',
  failed: 'warning',
  done: 'muted',
};

export function PhotoProgress() {
  const { t } = useTranslation();
  const uploads = useUploadStates();
  const left = Object.entries(uploads);

  // The queue forgets a photo once it is up, so the bar counts from the most that it has seen.
  const [most, setMost] = useState(0);
  if (left.length > most) setMost(left.length);
  if (left.length === 0) return null;

  const summary = t('sync.photosLeft', { count: left.length });
  return (
    <Section padded title={t('label.photos')}>
      <View>
        <Text variant="bodyStrong">{summary}</Text>
        <Text variant="caption" color="muted">
          {t('sync.photosHint')}
        </Text>
      </View>
      <ProgressBar label={summary} done={most - left.length} total={most} />
      <View style={styles.photos}>
        {left.slice(0, PICTURED).map(([key, state]) => (
          <View key={key} style={styles.photo}>
            <Photo photo={{ key }} />
            <Text variant="badge" color={COLORS[state]}>
              {t(`sync.upload.${state}`)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { alignItems: 'center', gap: spacing.xs },
});
