import clsx from 'clsx';
import {Check, Upload} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card, MutedText, Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {QueryResult} from '../../components/QueryResult';
import {useApiQuery} from '../../hooks/useApi';
import styles from './SetupPage.module.css';

/** Each step is done once its count in the SetupChecklist is above zero. */
const steps = [
  {countName: 'zoneCount', path: '/zones', importKind: 'zones'},
  {countName: 'citationCount', path: '/sources'},
  {countName: 'areaCount', path: '/zones?tab=areas', importKind: 'areas'},
  {countName: 'facilityCount', path: '/facilities', importKind: 'facilities'},
  {countName: 'slotCount', path: '/schedules', importKind: 'schedules'},
  {
    countName: 'helpCenterCount',
    path: '/help-centers',
    importKind: 'help_centers',
  },
  {countName: 'supervisorCount', path: '/users', importKind: 'staff'},
  {countName: 'workerCount', path: '/users', importKind: 'staff'},
];

function SetupStep({step, number, count, isNext}) {
  const {t} = useTranslation('setup');
  const isDone = count > 0;
  return (
    <li className={styles.step}>
      <span className={clsx(styles.marker, isDone && styles.done)}>
        {isDone ? <Check size={18} strokeWidth={2.5} /> : number}
      </span>
      <div className={styles.text}>
        <h3>{t(`steps.${step.countName}.title`)}</h3>
        <MutedText>{t(`steps.${step.countName}.description`)}</MutedText>
      </div>
      <Row>
        {isDone && <Badge tone="success">{t('addedCount', {count})}</Badge>}
        <Button variant="text" to={step.path}>
          {t(isDone ? 'view' : 'addManually')}
        </Button>
        {!isDone && step.importKind && (
          <Button
            variant={isNext ? 'primary' : 'secondary'}
            icon={Upload}
            to={`/import?kind=${step.importKind}`}>
            {t('records.import')}
          </Button>
        )}
      </Row>
    </li>
  );
}

function Checklist({counts}) {
  const {t} = useTranslation('setup');
  const remainingSteps = steps.filter(step => counts[step.countName] === 0);
  const doneCount = steps.length - remainingSteps.length;
  const progressText = t('progress', {doneCount, stepCount: steps.length});
  return (
    <Card title={progressText} className={styles.checklist}>
      <progress
        aria-label={progressText}
        value={doneCount}
        max={steps.length}
      />
      {remainingSteps.length === 0 && (
        <Notice tone="success">{t('complete')}</Notice>
      )}
      <ol>
        {steps.map((step, index) => (
          <SetupStep
            key={step.countName}
            step={step}
            number={index + 1}
            count={counts[step.countName]}
            isNext={step === remainingSteps[0]}
          />
        ))}
      </ol>
    </Card>
  );
}

/** The checklist that takes an empty deployment to its first complaint. */
export function SetupPage() {
  const {t} = useTranslation('setup');
  const checklist = useApiQuery('getSetupChecklist');
  return (
    <Page title={t('title')} description={t('description')}>
      <QueryResult query={checklist}>
        {counts => <Checklist counts={counts} />}
      </QueryResult>
    </Page>
  );
}
