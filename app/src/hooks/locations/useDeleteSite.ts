import { deleteSite, type Site } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { confirm, showToast } from '../../stores/overlays';
import { refusalMessage } from '../../utils/messages';
import { activeAt } from '../../utils/sites';
import { useAppNavigation } from '../useAppNavigation';
import { useLocalWrite } from '../useLocalWrite';

/** Asks and deletes, or leads to the listings that are in the way. True when the site is gone. */
export function useDeleteSite() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { listings } = useServices();
  const write = useLocalWrite();

  return async function askAndDelete(site: Site): Promise<boolean> {
    const { name } = site;
    const ruling = deleteSite(await listings.count(activeAt(site)));
    if (!ruling.ok) {
      const go = await confirm({
        title: refusalMessage(ruling.refusal),
        message: t('locations.inUse', { name }),
        confirmLabel: t('locations.showListings'),
      });
      if (go) navigation.navigate('SelectListings', { filter: activeAt(site) });
      return false;
    }

    const sure = await confirm({
      title: t('locations.deleteTitle', { name }),
      message: t('locations.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    const deleted = sure && (await write(({ sites }) => sites.delete(site))).ok;
    if (deleted) showToast(t('locations.deleted'));
    return deleted;
  };
}
