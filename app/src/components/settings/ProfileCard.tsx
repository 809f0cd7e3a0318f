import { useTranslation } from 'react-i18next';
import { useSupplier } from '../../context';
import { useProfile } from '../../hooks/account/useSession';
import { Card, Icon, Row, ValueRow } from '../ui';

export function ProfileCard() {
  const { t } = useTranslation();
  const profile = useProfile();
  const supplier = useSupplier();
  if (!profile || !supplier) return null;

  return (
    <Card>
      <Row
        leading={<Icon name="person-circle" size={48} color="accent" />}
        title={profile.account.name}
        subtitle={profile.account.email}
      />
      <ValueRow label={t('settings.nursery')} value={supplier.name} />
      <ValueRow label={t('settings.organization')} value={profile.organization.name} />
      <ValueRow label={t('settings.currency')} value={supplier.currency} />
    </Card>
  );
}
