import {useTranslation} from 'react-i18next';
import {QueryView, Screen} from '../../components/base';
import {AlertResult} from '../../components/emergency/AlertResult';
import {EmergencyCallButton} from '../../components/emergency/EmergencyCallButton';
import {useGetAlertQuery} from '../../store/alertsApi';

/** An earlier alert, opened from the notification that it was acknowledged. */
export function AlertDetailScreen({route}) {
  const {t} = useTranslation('emergency');
  const {alertId} = route.params;
  const query = useGetAlertQuery(alertId);

  if (query.currentData) {
    return (
      <AlertResult
        result={{outcome: 'failed', alertId, alert: query.currentData}}
      />
    );
  }
  return (
    <Screen title={t('title')} footer={<EmergencyCallButton />}>
      <QueryView query={query} />
    </Screen>
  );
}
