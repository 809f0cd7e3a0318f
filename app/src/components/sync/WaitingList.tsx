import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../hooks/sync/useWording';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { LocalOp } from '../../services/outbox/types';
import { actionName, fieldsIn } from '../../utils/reviewWording';
import { Button, Row, Section, Text } from '../ui';
import { RecordRow } from './RecordRow';

const PAGE = 20;

/** The changes that are on their way, in the order of sending. */
export function WaitingList({ total }: { total: number }) {
  const { t } = useTranslation();
  const wording = useWording();
  const [shown, setShown] = useState(PAGE);
  const { data: waiting = [] } = useLocalQuery(
    ['waiting', shown],
    ({ outbox }) => outbox.waiting(shown),
    { keepPrevious: true },
  );

  function describe({ entity, op, edit }: LocalOp) {
    const parts =
      op === 'update'
        ? fieldsIn(edit).map((field) =>
            field === 'notes'
              ? t('label.notes')
              : `${t(`label.${field}`)}: ${wording.value(edit, field)}`,
          )
        : [t(`sync.op.${entity}.${op}`)];
    if (edit.action) parts.push(actionName(edit.action));
    if (edit.isPrimary) parts.push(actionName('makePrimary'));
    return parts.join(' · ');
  }

  return (
    <Section title={t('sync.waiting', { count: total })}>
      {waiting.map(({ op, subject }) =>
        subject ? (
          <RecordRow key={op.id} record={subject} subtitle={wording.details(subject)}>
            <Text variant="captionStrong">{describe(op)}</Text>
          </RecordRow>
        ) : (
          <Row key={op.id} title={t('sync.unnamed')} subtitle={describe(op)} />
        ),
      )}
      {total > shown && (
        <Button variant="link" label={t('sync.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
