import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Loaded,
  Row,
  Screen,
  Section,
  Select,
  StackHeader,
} from '../../components/ui';
import { useSites } from '../../hooks/locations/useSites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useSelectedSiteId } from '../../hooks/useSelectedSiteId';
import type { LocalSite } from '../../services';
import { filterOf, startCount, type Count, type CountScope } from '../../services/field/count';

const TIPS = [
  { name: 'walk', icon: 'footsteps-outline' },
  { name: 'reserved', icon: 'pricetag-outline' },
  { name: 'save', icon: 'shield-checkmark-outline' },
] as const;

interface SetupProps {
  onStarted(count: Count): void;
}

export function CountSetupStep({ onStarted }: SetupProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSites();
  const selectedId = useSelectedSiteId();
  const sites = query.data ?? [];
  const site =
    sites.find(({ id }) => id === selectedId) ?? sites.find(({ isPrimary }) => isPrimary);

  if (site) return <ScopeForm sites={sites} siteId={site.id} onStarted={onStarted} />;
  return (
    <Screen header={<StackHeader title={t('field.count.title')} />}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="location-outline"
            title={t('field.count.noSites')}
            action={{
              label: t('listing.form.addSite'),
              onPress: () => navigation.navigate('LocationEditor', {}),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function ScopeForm({
  sites,
  siteId,
  onStarted,
}: SetupProps & { sites: LocalSite[]; siteId: string }) {
  const { t } = useTranslation();
  const write = useLocalWrite();
  const [scope, setScope] = useState<CountScope>({ siteId });
  const query = useLocalQuery(
    ['beds', scope.siteId],
    ({ listings }) => listings.beds(filterOf({ siteId: scope.siteId })),
    { keepPrevious: true },
  );
  const beds = query.data ?? [];
  const total = beds.reduce((sum, { listings }) => sum + listings, 0);
  const parts = [
    { value: undefined, label: t('field.count.wholeSite'), count: total },
    ...beds.map(({ bed, listings }) => ({
      value: bed,
      label: bed ?? t('field.count.noBed'),
      count: listings,
    })),
  ].map(({ count, ...part }) => ({ ...part, detail: t('common.listings', { count }) }));
  const chosenPart = parts.find(({ value }) => value === scope.bed);

  const start = useOneAtATime(async () => {
    const started = await write((services) => startCount(services, scope));
    if (started.ok) onStarted(started.value);
  });

  return (
    <Screen
      padded
      header={<StackHeader title={t('field.count.title')} />}
      footer={<Button label={t('field.count.start')} disabled={total === 0} onPress={start} />}
    >
      <Card padded>
        <Select
          label={t('label.locationId')}
          hint={t('common.listings', { count: total })}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={scope.siteId}
          onChange={(id) => setScope({ siteId: id })}
        />
        {beds.some(({ bed }) => bed !== null) && (
          <Select
            label={t('label.bed')}
            hint={scope.bed === undefined ? t('field.count.bedHint') : chosenPart?.detail}
            options={parts}
            value={scope.bed}
            onChange={(bed) => setScope({ ...scope, bed })}
          />
        )}
        {query.data && total === 0 && <Banner message={t('field.count.nothingHere')} />}
      </Card>
      <Section title={t('field.count.how')}>
        {TIPS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`field.count.tips.${name}.title`)}
            subtitle={t(`field.count.tips.${name}.detail`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
