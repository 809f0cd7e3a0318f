import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ReadingTrouble } from '../../components/imports/ReadingTrouble';
import { Button, Card, LoadingState, Row, Screen, StackHeader, Text } from '../../components/ui';
import { useDevice, useServices } from '../../context';
import { readFile, type PickedFile, type Reading } from '../../services/imports/reading';

const PROMISES = [
  { name: 'asItIs', icon: 'document-text-outline' },
  { name: 'preview', icon: 'eye-outline' },
  { name: 'weekly', icon: 'repeat-outline' },
] as const;

export function FileStep({ onRead }: { onRead(reading: Reading): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const { documents } = useDevice();
  const read = useMutation({ mutationFn: (picked: PickedFile) => readFile(services, picked) });
  const pick = useMutation({
    mutationFn: () => documents.pick(),
    onSuccess: (picked) => picked && read.mutate(picked, { onSuccess: onRead }),
  });

  return (
    <Screen
      padded
      header={<StackHeader title={t('imports.title')} />}
      footer={
        <Button
          label={t('imports.chooseFile')}
          icon="folder-open-outline"
          disabled={read.isPending}
          onPress={() => pick.isPending || pick.mutate()}
        />
      }
    >
      {read.isPending ? (
        <LoadingState label={t('imports.reading', { name: read.variables.name })} />
      ) : (
        <>
          <ReadingTrouble error={pick.error ?? read.error} />
          <Text role="heading" variant="title">
            {t('imports.headline')}
          </Text>
          <Card>
            {PROMISES.map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`imports.promise.${name}.title`)}
                subtitle={t(`imports.promise.${name}.detail`)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
