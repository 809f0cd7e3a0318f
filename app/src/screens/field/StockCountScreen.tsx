import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, StackHeader } from '../../components/ui';
import { useWalk } from '../../hooks/field/useWalk';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { readCount, type Count } from '../../services/field/count';
import type { Answers } from '../../services/field/countPlan';
import { CountingStep } from './CountingStep';
import { CountReviewStep } from './CountReviewStep';
import { CountSetupStep } from './CountSetupStep';

/** Opens on the count in progress, if it has a line. Leaving the screen only pauses it. */
export function StockCountScreen() {
  const { t } = useTranslation();
  const [count, setCount] = useState<Count | null>(null);
  const stored = useLocalQuery(['count', useId()], readCount, { enabled: !count });
  if (stored.data?.lines.size && !count) setCount(stored.data);

  if (count) return <CountInProgress resumed={count} />;
  if (stored.data !== undefined) return <CountSetupStep onStarted={setCount} />;
  return (
    <Screen header={<StackHeader title={t('field.count.title')} />}>
      <Loaded query={stored}>{() => null}</Loaded>
    </Screen>
  );
}

function CountInProgress({ resumed }: { resumed: Count }) {
  const walk = useWalk(resumed);
  const [reviewing, setReviewing] = useState(false);
  const [answers, setAnswers] = useState<Answers>({});

  if (!reviewing) return <CountingStep walk={walk} onReview={() => setReviewing(true)} />;
  return (
    <CountReviewStep
      walk={walk}
      answers={answers}
      onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
      onBack={() => setReviewing(false)}
    />
  );
}
