import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftFinder } from '../../components/drafts/DraftFinder';
import { DraftStep } from '../../components/drafts/DraftStep';
import {
  EmptyState,
  ErrorState,
  Loaded,
  LoadingState,
  ProgressBar,
  Screen,
  StackHeader,
} from '../../components/ui';
import { useFormOpening } from '../../hooks/listings/useFormOpening';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSelectedSiteId } from '../../hooks/useSelectedSiteId';
import { walkingOrder } from '../../services/field/walkingOrder';

const FORM_KEY = 'form:listing:finish:';

/** Steps through the selected site's drafts in walking order, since each may need a photo taken. */
export function FinishDraftsScreen() {
  const { t } = useTranslation();
  const siteId = useSelectedSiteId();
  const ids = useLocalQuery(['draftIds', siteId], async (services) => {
    // The draft that was open when the app was killed comes first.
    const interrupted = (await services.scratch.list(FORM_KEY)).map(({ key }) =>
      key.slice(FORM_KEY.length),
    );
    const drafts = await walkingOrder(services, { siteId, statuses: ['draft'] });
    return [...new Set([...interrupted, ...drafts])];
  });
  if (ids.data) return <Round draftIds={ids.data} />;
  return (
    <Screen header={<StackHeader title={t('inventory.drafts.title')} />}>
      <Loaded query={ids}>{() => null}</Loaded>
    </Screen>
  );
}

function Round({ draftIds }: { draftIds: string[] }) {
  // A submitted draft leaves `draftIds`, but keeps its place in the round.
  const [ids] = useState(draftIds);
  const [{ done, submitted }, setTally] = useState({ done: 0, submitted: 0 });
  const id = ids[done];
  if (!id) return <RoundOver submitted={submitted} left={draftIds.length} />;

  const next = (wasSubmitted: boolean) =>
    setTally({ done: done + 1, submitted: submitted + Number(wasSubmitted) });
  const finder = (
    <DraftFinder
      ids={ids}
      onPick={(picked) => setTally({ done: ids.indexOf(picked), submitted })}
    />
  );
  return <Draft key={id} id={id} done={done} total={ids.length} finder={finder} onNext={next} />;
}

interface DraftProps {
  id: string;
  done: number;
  total: number;
  finder: ReactNode;
  onNext(submitted: boolean): void;
}

function Draft({ id, done, total, finder, onNext }: DraftProps) {
  const { t } = useTranslation();
  const { data: opening, isError, refetch } = useFormOpening(`${FORM_KEY}${id}`, { id });
  const draft = opening?.seen?.status === 'draft' ? opening.seen : null;

  const finishedElsewhere = opening !== undefined && !draft;
  const passOver = useEffectEvent(() => onNext(false));
  useEffect(() => {
    if (finishedElsewhere) passOver();
  }, [finishedElsewhere]);

  const position = t('inventory.drafts.position', { position: done + 1, total });
  const header = (
    <StackHeader title={t('inventory.drafts.title')} subtitle={position} action={finder} />
  );
  if (!opening || !draft) {
    return (
      <Screen header={header}>
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  const progress = <ProgressBar label={position} done={done} total={total} />;
  return (
    <DraftStep
      header={header}
      progress={progress}
      opening={opening}
      draft={draft}
      onNext={onNext}
    />
  );
}

function RoundOver({ submitted, left }: { submitted: number; left: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sentences = [
    submitted > 0 && t('inventory.drafts.submitted', { count: submitted }),
    left > 0 && t('inventory.drafts.left', { count: left }),
  ].filter(Boolean);
  const hadAny = sentences.length > 0;
  return (
    <Screen header={<StackHeader title={t('inventory.drafts.title')} />}>
      <EmptyState
        icon="checkmark-done"
        title={hadAny ? t('inventory.drafts.over') : t('inventory.drafts.none')}
        message={hadAny ? sentences.join(' ') : t('inventory.drafts.noneMessage')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
