import {Check} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Page} from '../../components/Page';
import {useUrlChoice} from '../../hooks/useUrlParams';
import {ColumnsStep} from './ColumnsStep';
import {DoneStep} from './DoneStep';
import {FileStep} from './FileStep';
import styles from './Import.module.css';
import {importKinds} from './importKinds';
import {PreviewStep} from './PreviewStep';
import {stepNames, useImportFlow} from './useImportFlow';

const stepComponents = {
  file: FileStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  done: DoneStep,
};

function StepList({currentIndex}) {
  const {t} = useTranslation('import');
  return (
    <ol aria-label={t('stepsLabel')} className={styles.steps}>
      {stepNames.map((name, index) => (
        <li
          key={name}
          aria-current={index === currentIndex ? 'step' : undefined}
          data-finished={index < currentIndex}>
          <span className={styles.stepNumber} aria-hidden>
            {index < currentIndex ? <Check size={14} /> : index + 1}
          </span>
          {t(`steps.${name}`)}
        </li>
      ))}
    </ol>
  );
}

/** Imports a file of the kind that the URL's `kind` parameter names. */
export function ImportPage() {
  const {t} = useTranslation('import');
  const [kind, setKind] = useUrlChoice('kind', Object.keys(importKinds));
  const flow = useImportFlow(kind);
  const Step = stepComponents[flow.stepName];

  return (
    <Page
      title={flow.stepName === 'file' ? undefined : t(`kinds.${kind}.title`)}
      actions={<StepList currentIndex={stepNames.indexOf(flow.stepName)} />}>
      <Step flow={flow} onKindChange={setKind} />
    </Page>
  );
}
