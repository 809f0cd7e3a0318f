import { useTranslation } from 'react-i18next';
import { AfterFirstSync } from '../../components/AfterFirstSync';
import { SiteRow } from '../../components/locations/SiteRow';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Loaded,
  Screen,
  TabHeader,
} from '../../components/ui';
import { useSites } from '../../hooks/locations/useSites';
import { usePullToSync } from '../../hooks/sync/usePullToSync';
import { useSelectedSiteId } from '../../hooks/useSelectedSiteId';
import type { TabProps } from '../../navigation/types';
import type { LocalSite } from '../../services';

export function LocationsScreen({ route, navigation }: TabProps<'Locations'>) {
  const { t } = useTranslation();
  const query = useSites();
  const refreshControl = usePullToSync();
  const selectedId = useSelectedSiteId();
  const onlyId = route.params?.selectedOnly ? selectedId : null;
  const openEditor = (id?: string) => navigation.navigate('LocationEditor', { id });

  const open = ({ id, syncState }: LocalSite) =>
    syncState === 'conflict'
      ? navigation.navigate('ReviewChanges', { entityId: id })
      : openEditor(id);

  const add = (
    <IconButton icon="add" variant="filled" label={t('locations.add')} onPress={openEditor} />
  );

  return (
    <Screen
      padded
      refreshControl={refreshControl}
      header={<TabHeader title={t('tab.Locations')} actions={add} />}
    >
      <Loaded query={query}>
        {(sites) =>
          sites.length === 0 ? (
            <AfterFirstSync>
              <EmptyState
                icon="location-outline"
                title={t('locations.empty')}
                message={t('locations.emptyHint')}
                action={{ label: t('locations.addFirst'), onPress: openEditor }}
              />
            </AfterFirstSync>
          ) : (
            <Card>
              {sites
                .filter(({ id }) => onlyId === null || id === onlyId)
                .map((site) => (
                  <SiteRow key={site.id} site={site} onPress={() => open(site)} />
                ))}
            </Card>
          )
        }
      </Loaded>
      {onlyId !== null && (
        <Button
          variant="link"
          label={t('locations.showAll')}
          onPress={() => navigation.setParams({ selectedOnly: false })}
        />
      )}
    </Screen>
  );
}
