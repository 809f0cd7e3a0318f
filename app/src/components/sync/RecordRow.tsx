import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../constants';
import type { StockRecord } from '../../services/outbox/types';
import { isListing } from '../../services/outbox/view';
import { Icon, Photo, Row } from '../ui';

interface RecordRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'leading'> {
  record: StockRecord;
}

/** A listing or a site by its picture and name, with whatever there is to say about it. */
export function RecordRow({ record, ...row }: RecordRowProps) {
  if (isListing(record)) {
    const photo = <Photo photo={record.photos[0]} style={styles.picture} />;
    return <Row {...row} title={record.commonName} leading={photo} />;
  }
  const pin = (
    <View style={[styles.picture, styles.pin]}>
      <Icon name="location-outline" color="accent" />
    </View>
  );
  return <Row {...row} title={record.name} leading={pin} />;
}

const styles = StyleSheet.create({
  picture: { width: sizes.touch, height: sizes.touch },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
