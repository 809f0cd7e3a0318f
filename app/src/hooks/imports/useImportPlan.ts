import { useCallback, useMemo, useState } from 'react';
import { NO_DECISIONS, planImport } from '../../services/imports/plan';
import type { Comparison, Decisions } from '../../services/imports/types';

/** Adds answers to those given so far. */
export type Decide = (answers: Partial<Decisions>) => void;

/** The user's decisions about a file, and the plan that follows from them. */
export function useImportPlan(comparison: Comparison) {
  const [decisions, setDecisions] = useState(NO_DECISIONS);
  const plan = useMemo(() => planImport(comparison, decisions), [comparison, decisions]);

  const decide: Decide = useCallback(
    (answers) =>
      setDecisions((before) => ({
        ...before,
        ...answers,
        matches: { ...before.matches, ...answers.matches },
        additions: { ...before.additions, ...answers.additions },
        clashes: { ...before.clashes, ...answers.clashes },
        absences: { ...before.absences, ...answers.absences },
        relists: { ...before.relists, ...answers.relists },
      })),
    [],
  );
  return { plan, decisions, decide };
}
