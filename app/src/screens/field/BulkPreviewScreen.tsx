import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanPreview } from '../../components/bulk/PlanPreview';
import { Button, Loaded, ProgressBar, Screen, StackHeader } from '../../components/ui';
import { useServices } from '../../context';
import { useReportSaved } from '../../hooks/field/useReportSaved';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import type { ScreenProps } from '../../navigation/types';
import { planBulkEdit } from '../../services/field/bulkEdit';

export function BulkPreviewScreen({ route, navigation }: ScreenProps<'BulkPreview'>) {
  const { t } = useTranslation();
  const services = useServices();
  const write = useLocalWrite();
  const report = useReportSaved();
  const { title, listingIds, bulk } = route.params;
  const [progress, setProgress] = useState(0);
  const [saving, setSaving] = useState(false);

  // Planned once, so that what is applied is what was shown. A listing that a sync changes
  // meanwhile goes to review.
  const query = useQuery({
    queryKey: ['bulkPlan', useId()],
    queryFn: () => planBulkEdit(services, listingIds, bulk, setProgress),
    staleTime: Infinity,
  });
  const changed = query.data?.changed ?? [];
  const count = changed.length;
  const deletes = bulk.kind === 'delete';

  const apply = useOneAtATime(async () => {
    setProgress(0);
    setSaving(true);
    const changes = changed.map(({ change }) => change);
    const saved = await write(({ listings }) =>
      listings.write(changes, { onProgress: setProgress }),
    );
    if (!saved.ok) {
      // The rules may have turned against the plan, as when its site has just been deleted.
      await query.refetch();
      return setSaving(false);
    }
    if (navigation.isFocused()) navigation.pop(2);
    report(saved.value, t(deletes ? 'field.bulk.doneDeleting' : 'field.bulk.done', { count }));
  });

  const footer =
    query.data && count === 0 ? (
      <Button variant="secondary" label={t('field.bulk.backToList')} onPress={navigation.goBack} />
    ) : (
      <>
        {(saving || query.isPending) && (
          <ProgressBar
            label={t(saving ? 'field.saving' : 'common.loading')}
            done={progress}
            total={1}
          />
        )}
        {query.data && (
          <Button
            variant={deletes ? 'destructive' : 'primary'}
            label={t(deletes ? 'field.bulk.delete' : 'field.bulk.apply', { count })}
            disabled={saving}
            onPress={apply}
          />
        )}
      </>
    );

  return (
    <Screen
      scroll={false}
      background="surface"
      header={<StackHeader title={title} subtitle={t('field.bulk.preview')} />}
      footer={footer}
    >
      <Loaded query={query}>{(plan) => <PlanPreview plan={plan} />}</Loaded>
    </Screen>
  );
}
