import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { CountHeader } from '../../components/count/CountHeader';
import { CountProgress } from '../../components/count/CountProgress';
import { LineCard } from '../../components/count/LineCard';
import { LineEntry } from '../../components/count/LineEntry';
import { useCodeLookup } from '../../components/scan/useCodeLookup';
import { Viewfinder } from '../../components/scan/Viewfinder';
import { EmptyState, IconButton, Loaded, Screen, Text } from '../../components/ui';
import { sizes, spacing } from '../../constants';
import { useOpenListing } from '../../hooks/field/useOpenListing';
import type { Walk } from '../../hooks/field/useWalk';
import { useWording } from '../../hooks/sync/useWording';
import type { LocalListing } from '../../services';
import { confirm } from '../../stores/overlays';

/** `aiming` waits for a label. `scanned` has its line open, and the camera still on. */
type Camera = 'off' | 'aiming' | 'scanned';

/** Below this height something has to give for the whole keypad to show. */
const SHORT_SCREEN = 760;

export function CountingStep({ walk, onReview }: { walk: Walk; onReview(): void }) {
  const { t } = useTranslation();
  const wording = useWording();
  const [camera, setCamera] = useState<Camera>('off');
  const compact = useSafeAreaFrame().height < SHORT_SCREEN;
  const { order, inScope } = walk;
  const { scope, lines } = walk.count;
  const [picked, setPicked] = useState<LocalListing>();
  const current = useOpenListing(walk, picked);

  function open(listingId: string) {
    walk.goTo(listingId);
    if (camera === 'aiming') setCamera('scanned');
  }
  function pick(listing: LocalListing) {
    setPicked(listing);
    open(listing.id);
  }
  const openOrReview = (listingId?: string) => (listingId ? open(listingId) : onReview());

  const { lookUp, picker } = useCodeLookup({
    isLikely: ({ id }) => inScope.has(id),
    async onFound(listing) {
      const belongs =
        order.includes(listing.id) ||
        (await confirm({
          title: t('field.count.outside'),
          message: `${listing.commonName} · ${t(`status.${listing.status}`)}\n${wording.details(listing)}`,
          confirmLabel: t('field.count.countAnyway'),
        }));
      if (belongs) pick(listing);
    },
  });

  function renderLine(listing: LocalListing) {
    const position = order.indexOf(listing.id);
    const previous = order[position - 1];
    const moveOn = () =>
      camera === 'off' ? openOrReview(walk.uncountedAfter(listing.id)[0]) : setCamera('aiming');
    return (
      <>
        <LineCard
          listing={listing}
          compact={compact}
          onPrevious={previous ? () => open(previous) : undefined}
          onNext={() => openOrReview(order[position + 1])}
        />
        <LineEntry
          key={listing.id}
          listing={listing}
          line={lines.get(listing.id)}
          onRecord={(line) => walk.record(listing.id, line)}
          onDone={moveOn}
        />
      </>
    );
  }

  const cameraSwitch = (
    <IconButton
      variant="onAccent"
      icon={camera === 'off' ? 'scan-outline' : 'keypad-outline'}
      label={t(camera === 'off' ? 'field.count.scan' : 'field.count.stopScanning')}
      onPress={() => setCamera(camera === 'off' ? 'aiming' : 'off')}
    />
  );

  return (
    <Screen
      header={<CountHeader title={t('field.count.title')} scope={scope} action={cameraSwitch} />}
    >
      <View style={[styles.content, compact && styles.tight]}>
        {!(compact && camera === 'scanned') && (
          <CountProgress walk={walk} onOpen={pick} onReview={onReview} />
        )}
        {camera !== 'off' && (
          <Viewfinder sight={camera === 'aiming'} onScan={lookUp} style={styles.camera} />
        )}
        {camera === 'aiming' ? (
          <Text variant="callout" color="muted" align="center" style={styles.hint}>
            {t('field.count.scanHint')}
          </Text>
        ) : (
          <Loaded query={current}>
            {(listing) =>
              listing ? (
                renderLine(listing)
              ) : (
                <EmptyState icon="leaf-outline" title={t('field.count.nothingHere')} />
              )
            }
          </Loaded>
        )}
      </View>
      {picker}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.gap, paddingTop: spacing.sm },
  tight: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  camera: { flexGrow: 3, minHeight: sizes.touch },
  hint: { padding: spacing.md },
});
