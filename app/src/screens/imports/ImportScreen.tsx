import { useState } from 'react';
import type { ImportOutcome } from '../../services/imports/importing';
import type { Reading } from '../../services/imports/reading';
import type { Comparison } from '../../services/imports/types';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';

type Step =
  | { name: 'file' }
  | { name: 'columns'; reading: Reading }
  | { name: 'preview'; reading: Reading; comparison: Comparison }
  | { name: 'done'; reading: Reading; outcome: ImportOutcome };

/** Four steps in one route, since a picked file cannot travel as a route's parameter. */
export function ImportScreen() {
  const [step, setStep] = useState<Step>({ name: 'file' });
  const showColumns = (reading: Reading) => setStep({ name: 'columns', reading });

  switch (step.name) {
    case 'file':
      return <FileStep onRead={showColumns} />;
    case 'columns':
      return (
        <ColumnsStep
          reading={step.reading}
          onBack={() => setStep({ name: 'file' })}
          onChange={showColumns}
          onCompared={(reading, comparison) => setStep({ name: 'preview', reading, comparison })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          reading={step.reading}
          comparison={step.comparison}
          onBack={() => showColumns(step.reading)}
          onApplied={(outcome) => setStep({ name: 'done', reading: step.reading, outcome })}
        />
      );
    case 'done':
      return (
        <DoneStep
          reading={step.reading}
          outcome={step.outcome}
          onAnotherSheet={() => showColumns(step.reading)}
        />
      );
  }
}
