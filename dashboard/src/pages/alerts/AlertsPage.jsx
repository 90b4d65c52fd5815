import {ShieldCheck, Siren, Volume2} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Chips} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {Checkbox} from '../../components/fields/Checkbox';
import {Card, Row, Stack} from '../../components/Layout';
import {LiveBadge} from '../../components/LiveBadge';
import {MapMarker} from '../../components/map/MapMarker';
import {ZoneMap} from '../../components/map/ZoneMap';
import {Page} from '../../components/Page';
import {Pagination} from '../../components/PagedTable';
import {QueryResult} from '../../components/QueryResult';
import {Skeleton} from '../../components/Skeleton';
import {alertPollOptions, useOpenAlerts} from '../../hooks/useOpenAlerts';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useStoredValue} from '../../hooks/useStoredValue';
import {useUrlParams} from '../../hooks/useUrlParams';
import {useZones} from '../../hooks/useZones';
import {playAlertSound} from '../../services/alertSound';
import {storedAlertSound} from '../../services/storedValues';
import {getBounds, getPointBounds} from '../../utils/geometry';
import {AlertCard} from './AlertCard';
import styles from './Alerts.module.css';

function SoundControls() {
  const {t} = useTranslation('alerts');
  const isOn = useStoredValue(storedAlertSound) !== 'off';
  return (
    <Row gap={16}>
      <Checkbox
        label={t('sound.label')}
        value={isOn}
        onChange={isChecked => storedAlertSound.set(isChecked ? null : 'off')}
      />
      <Button icon={Volume2} onClick={playAlertSound}>
        {t('sound.test')}
      </Button>
    </Row>
  );
}

function AlertMap({alerts, selectedAlert}) {
  const {t} = useTranslation('alerts');
  const locatedAlerts = alerts.filter(alert => alert.lat !== undefined);
  // An alert can lie outside every zone, and must still be in view.
  const overviewBounds = getBounds([
    ...useZones().flatMap(({bounds}) => [bounds.slice(0, 2), bounds.slice(2)]),
    ...locatedAlerts.map(({lat, lon}) => [lon, lat]),
  ]);
  return (
    <ZoneMap
      label={t('map')}
      bounds={selectedAlert ? getPointBounds([selectedAlert]) : overviewBounds}
      maxFitZoom={14}>
      {locatedAlerts.map(alert => (
        <MapMarker
          key={alert.id}
          lat={alert.lat}
          lon={alert.lon}
          label={alert.callerName || t('unnamedCaller')}
          icon={Siren}
          tone={alert.acknowledgedAt ? 'muted' : 'danger'}
        />
      ))}
    </ZoneMap>
  );
}

/** The live list and map of emergency alerts. */
export function AlertsPage() {
  const {t} = useTranslation('alerts');
  const [params, updateParams] = useUrlParams();
  const isAcknowledged = params.get('tab') === 'acknowledged';
  const tab = isAcknowledged ? 'acknowledged' : 'open';
  const pages = usePagedQuery('listAlerts', {isAcknowledged}, alertPollOptions);
  const openCount = useOpenAlerts().data?.totalCount;
  const [selectedId, setSelectedId] = useState(null);

  // Longest wait first: a new alert is appended, and moves no button.
  const items = pages.query.data?.items ?? [];
  const alerts = isAcknowledged ? items : items.toReversed();

  const renderList = () =>
    alerts.length > 0 ? (
      alerts.map(alert => (
        <AlertCard
          key={alert.id}
          alert={alert}
          isSelected={alert.id === selectedId}
          onToggle={() =>
            setSelectedId(alert.id === selectedId ? null : alert.id)
          }
        />
      ))
    ) : (
      <Card>
        <EmptyState
          icon={ShieldCheck}
          title={t(`empty.${tab}.title`)}
          description={t(`empty.${tab}.description`)}
        />
      </Card>
    );

  return (
    <Page title={t('title')} badge={<LiveBadge />} actions={<SoundControls />}>
      <Chips
        label={t('tabs.label')}
        options={[
          {value: 'open', label: t('tabs.open'), count: openCount},
          {value: 'acknowledged', label: t('tabs.acknowledged')},
        ]}
        value={tab}
        onChange={name => updateParams({tab: name})}
      />
      <div className={styles.layout}>
        <Stack gap={12} className={styles.list}>
          <QueryResult
            query={pages.query}
            skeleton={<Skeleton height={200} count={2} />}>
            {renderList}
          </QueryResult>
          {pages.query.data && (pages.hasNextPage || pages.hasPreviousPage) && (
            <Pagination pages={pages} />
          )}
        </Stack>
        <AlertMap
          alerts={alerts}
          selectedAlert={alerts.find(alert => alert.id === selectedId)}
        />
      </div>
    </Page>
  );
}
