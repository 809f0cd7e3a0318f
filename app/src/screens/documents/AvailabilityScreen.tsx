import { AVAILABILITY_FORMATS, availableStatuses, type DocumentFormat } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentScreen } from '../../components/documents/DocumentScreen';
import { DocumentSummary } from '../../components/documents/DocumentSummary';
import { FormatChoice } from '../../components/documents/FormatChoice';
import { SiteChip } from '../../components/SiteSwitcher';
import { CheckboxRow, Loaded, Section } from '../../components/ui';
import {
  useAvailabilityCounts,
  type AvailabilityCounts,
} from '../../hooks/documents/useAvailabilityCounts';
import { useSelectedSiteId } from '../../hooks/useSelectedSiteId';
import { i18n } from '../../i18n';
import { usePreferences } from '../../stores/preferences';

const CAUSES = ['notApproved', 'noStock'] as const;

function describeLeftOut(counts: AvailabilityCounts): string {
  const count = counts.notApproved + counts.noStock;
  if (count + counts.included === 0) return i18n.t('documents.noListings');
  if (count === 0) return i18n.t('documents.availability.noneLeftOut');
  const causes = CAUSES.filter((cause) => counts[cause] > 0)
    .map((cause) => i18n.t(`documents.availability.cause.${cause}`, { listings: counts[cause] }))
    .join(', ');
  return i18n.t('documents.availability.leftOut', { count, causes });
}

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const [siteId, setSiteId] = useState(useSelectedSiteId());
  const [includePending, setIncludePending] = useState(false);
  const [includeDrafts, setIncludeDrafts] = useState(false);
  const [format, setFormat] = useState<DocumentFormat>('pdf');

  const choices = { format, units, includePending, includeDrafts, locationId: siteId ?? undefined };
  const query = useAvailabilityCounts(siteId, availableStatuses(choices));

  return (
    <DocumentScreen
      title={t('documents.availability.title')}
      action={t('documents.availability.action')}
      order={query.data?.included ? { kind: 'availability', ...choices } : null}
    >
      <Loaded query={query}>
        {(counts) => (
          <>
            <DocumentSummary
              icon="document-text-outline"
              title={t('documents.availability.included', { count: counts.included })}
              message={describeLeftOut(counts)}
            >
              <SiteChip prominent value={siteId} onChange={setSiteId} />
            </DocumentSummary>
            <Section title={t('documents.availability.alsoInclude')}>
              <CheckboxRow
                title={t('documents.availability.pending')}
                subtitle={t('documents.availability.inStock', { listings: counts.pending })}
                checked={includePending}
                onPress={() => setIncludePending(!includePending)}
              />
              <CheckboxRow
                title={t('documents.availability.drafts')}
                subtitle={t('documents.availability.inStock', { listings: counts.drafts })}
                checked={includeDrafts}
                onPress={() => setIncludeDrafts(!includeDrafts)}
              />
            </Section>
            <FormatChoice formats={AVAILABILITY_FORMATS} value={format} onChange={setFormat} />
          </>
        )}
      </Loaded>
    </DocumentScreen>
  );
}
