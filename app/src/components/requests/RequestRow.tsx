import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones, type Tone } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import type { OpenRequest } from '../../services';
import { Badge, Photo, Text, Touchable } from '../ui';

const isOverdue = ({ neededBy }: OpenRequest) => moment().isAfter(neededBy, 'day');

function toneOf(request: OpenRequest): Tone {
  if (isOverdue(request)) return 'danger';
  return request.beyondStock ? 'warning' : 'info';
}

export function RequestRow({ request, onPress }: { request: OpenRequest; onPress(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { listing, plantName, projectName, neededBy, quantity } = request;

  return (
    <Touchable
      feedback="tint"
      onPress={onPress}
      style={[styles.row, { borderLeftColor: tones[toneOf(request)].stripe }]}
    >
      <Photo photo={listing?.photos[0]} />
      <View style={styles.words}>
        <View style={styles.top}>
          <View style={styles.words}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {plantName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {listing && format.size(listing)}
            </Text>
          </View>
          <View>
            <Text variant="heading" color="accent" align="right" tabular>
              {format.number(quantity)}
            </Text>
            <Text variant="caption" color="muted" align="right">
              {t('requests.wanted')}
            </Text>
          </View>
        </View>
        <Text variant="callout" numberOfLines={2}>
          {projectName}
        </Text>
        <View style={styles.foot}>
          <Text variant="captionStrong">
            {t('requests.neededBy', { date: format.date(neededBy) })}
          </Text>
          <RequestBadges request={request} />
        </View>
      </View>
    </Touchable>
  );
}

/** The request's status, and whether it is overdue or asks for more than is in stock. */
export function RequestBadges({ request }: { request: OpenRequest }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge tone="info" label={t('requests.open')} />
      {isOverdue(request) && <Badge tone="danger" label={t('requests.overdue')} />}
      {request.beyondStock && (
        <Badge
          tone="warning"
          label={t('requests.inStock', { count: request.listing?.quantity ?? 0 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    padding: spacing.gap,
    borderLeftWidth: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', gap: spacing.sm },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
