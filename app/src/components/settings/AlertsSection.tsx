import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useServices } from '../../context';
import { useProfile } from '../../hooks/account/useSession';
import { showToast } from '../../stores/overlays';
import { failureMessage } from '../../utils/messages';
import { Row, Section, SwitchRow } from '../ui';

export function AlertsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('notifications.title')}>
      <PermissionRow />
      <DigestRow />
    </Section>
  );
}

function PermissionRow() {
  const { t } = useTranslation();
  const { notificationCenter, openSettings } = useDevice();
  const { data: state, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationCenter.permissionState(),
    refetchOnWindowFocus: true,
  });

  // The system asks only once. After that the answer is changed in its own settings.
  async function change() {
    if (state !== 'undetermined') return openSettings();
    await notificationCenter.requestPermission();
    await refetch();
  }

  return (
    <Row
      icon={state === 'granted' ? 'notifications-outline' : 'notifications-off-outline'}
      title={t('settings.push.title')}
      subtitle={state && t(`settings.push.${state}`)}
      onPress={change}
    />
  );
}

function DigestRow() {
  const { t } = useTranslation();
  const { session } = useServices();
  const stored = useProfile()?.account.emailDigest ?? false;
  // A mutation's own state comes a tick late, and by then a phone's switch has sprung back.
  const [wanted, setWanted] = useState<boolean>();
  const { mutate } = useMutation({
    mutationFn: (emailDigest: boolean) => session.updateAccount({ emailDigest }),
    onError: (error) => showToast(failureMessage(error), { tone: 'danger' }),
    scope: { id: 'emailDigest' },
  });

  return (
    <SwitchRow
      icon="mail-outline"
      title={t('settings.digest')}
      subtitle={t('settings.digestHint')}
      value={wanted ?? stored}
      onChange={(isOn) => {
        setWanted(isOn);
        mutate(isOn, { onSettled: () => setWanted(undefined) });
      }}
    />
  );
}
