import { differIn, SITE_FIELDS, type Site } from '@stockbed/domain';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressSection } from '../../components/locations/AddressSection';
import { PositionSection } from '../../components/locations/PositionSection';
import { SiteSection } from '../../components/locations/SiteSection';
import { Button, ButtonRow, EmptyState, Loaded, Screen, StackHeader } from '../../components/ui';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useOpeningWork, useUnsavedWork } from '../../hooks/forms/useUnsavedWork';
import { useDeleteSite } from '../../hooks/locations/useDeleteSite';
import { usePinFinders } from '../../hooks/locations/usePinFinders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { ScreenProps } from '../../navigation/types';
import type { ScratchKey, Services } from '../../services';
import { showToast } from '../../stores/overlays';
import { parseSiteForm, toSiteForm, type SiteFormValues } from '../../utils/sites';

interface SiteWork {
  /** The site as it was when the form opened, which is what an edit is based on. */
  seen: Site | null;
  untouched: SiteFormValues;
  values: SiteFormValues;
}

/** Null when the site has been deleted. */
async function freshWork(services: Services, id?: string): Promise<SiteWork | null> {
  const sites = await services.sites.list();
  const seen = sites.find((site) => site.id === id) ?? null;
  if (id && !seen) return null;
  const country = sites.find((site) => site.isPrimary)?.country ?? getLocales()[0].regionCode ?? '';
  const values = toSiteForm(seen ?? { country });
  return { seen, untouched: values, values };
}

export function LocationEditorScreen({ route }: ScreenProps<'LocationEditor'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const opening = useOpeningWork(`form:site:${id ?? 'new'}`, (services) => freshWork(services, id));

  const header = <StackHeader title={t(id ? 'locations.editTitle' : 'locations.newTitle')} />;
  if (opening.data) return <SiteEditor header={header} opening={opening.data} />;
  return (
    <Screen header={header}>
      <Loaded query={opening}>
        {() => <EmptyState icon="location-outline" title={t('locations.gone')} />}
      </Loaded>
    </Screen>
  );
}

interface SiteEditorProps {
  header: ReactNode;
  opening: SiteWork & { key: ScratchKey; restored: boolean };
}

function SiteEditor({ header, opening: { key, restored, ...work } }: SiteEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const write = useLocalWrite();
  const askAndDelete = useDeleteSite();
  const { seen, untouched } = work;

  const { form, submit, showProblems } = useCheckedForm({
    defaultValues: work.values,
    parse: parseSiteForm,
  });
  const finders = usePinFinders(form);
  const values = useWatch({ control: form.control });
  const changed = differIn(values, untouched, [...SITE_FIELDS, 'isPrimary']);
  const finish = useUnsavedWork(key, changed ? { ...work, values } : null, values.name);

  const save = submit(async (edit) => {
    const options = { scratch: { [key]: null } };
    const saved = await write(
      ({ sites }) => (seen ? sites.update(seen, edit, options) : sites.create(edit, options)),
      { onProblems: showProblems },
    );
    if (!saved.ok) return;
    await finish();
    if (saved.value.syncState === 'conflict')
      return navigation.replace('ReviewChanges', { entityId: saved.value.id });
    showToast(t('locations.saved'));
    navigation.goBack();
  });

  async function remove(site: Site) {
    if (!(await askAndDelete(site))) return;
    await finish();
    navigation.goBack();
  }

  const footer = (
    <ButtonRow>
      {seen && <Button variant="danger" label={t('common.delete')} onPress={() => remove(seen)} />}
      <Button label={t('common.save')} onPress={save} />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      <SiteSection form={form} seen={seen} restored={restored} />
      <PositionSection form={form} finders={finders} />
      <AddressSection form={form} finders={finders} />
    </Screen>
  );
}
