import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chips} from '../../components/Chips';
import {LiveBadge} from '../../components/LiveBadge';
import {Page} from '../../components/Page';
import {alertPollOptions, useOpenAlerts} from '../../hooks/useOpenAlerts';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useUrlChoice} from '../../hooks/useUrlParams';
import {AlertList} from './AlertList';
import {AlertMap} from './AlertMap';
import styles from './Alerts.module.css';
import {SoundControls} from './SoundControls';

/** The live list and map of emergency alerts. */
export function AlertsPage() {
  const {t} = useTranslation('alerts');
  const [tab, setTab] = useUrlChoice('tab', ['open', 'acknowledged']);
  const isAcknowledged = tab === 'acknowledged';
  const pages = usePagedQuery('listAlerts', {isAcknowledged}, alertPollOptions);
  const openCount = useOpenAlerts().data?.totalCount;
  const [selectedId, setSelectedId] = useState(null);

  const alerts = pages.query.data?.items ?? [];

  return (
    <Page badge={<LiveBadge />} actions={<SoundControls />}>
      <Chips
        label={t('tabs.label')}
        options={[
          {value: 'open', label: t('tabs.open'), count: openCount},
          {value: 'acknowledged', label: t('tabs.acknowledged')},
        ]}
        value={tab}
        onChange={setTab}
      />
      <div className={styles.layout}>
        <AlertList
          pages={pages}
          tab={tab}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
        <AlertMap
          alerts={alerts}
          selectedAlert={alerts.find(alert => alert.id === selectedId)}
        />
      </div>
    </Page>
  );
}
