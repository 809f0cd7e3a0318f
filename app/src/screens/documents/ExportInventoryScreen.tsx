import { INVENTORY_FORMATS, type TableFormat } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentScreen } from '../../components/documents/DocumentScreen';
import { DocumentSummary } from '../../components/documents/DocumentSummary';
import { FormatChoice } from '../../components/documents/FormatChoice';
import { SiteChip } from '../../components/SiteSwitcher';
import { Banner, Loaded } from '../../components/ui';
import { useLocalQuery } from '../../hooks/useLocalQuery';

export function ExportInventoryScreen() {
  const { t } = useTranslation();
  const [siteId, setSiteId] = useState<string | null>(null);
  const [format, setFormat] = useState<TableFormat>('xlsx');
  const query = useLocalQuery(
    ['exportCount', siteId],
    ({ listings }) => listings.count({ siteId }),
    {
      keepPrevious: true,
    },
  );

  return (
    <DocumentScreen
      title={t('documents.inventory.title')}
      action={t('documents.inventory.action')}
      order={query.data ? { kind: 'inventory', format, locationId: siteId ?? undefined } : null}
    >
      <Loaded query={query}>
        {(count) => (
          <>
            <DocumentSummary
              icon="grid-outline"
              title={t('common.listings', { count })}
              message={count > 0 ? t('documents.inventory.purpose') : t('documents.noListings')}
            >
              <SiteChip prominent value={siteId} onChange={setSiteId} />
            </DocumentSummary>
            <FormatChoice formats={INVENTORY_FORMATS} value={format} onChange={setFormat} />
            <Banner icon="lock-closed-outline" message={t('documents.inventory.private')} />
          </>
        )}
      </Loaded>
    </DocumentScreen>
  );
}
