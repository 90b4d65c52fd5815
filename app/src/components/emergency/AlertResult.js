import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDevice} from '../../hooks/useDevice';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useLinks} from '../../hooks/useLinks';
import {useLiveAlert} from '../../hooks/useLiveAlert';
import {selectConfig} from '../../store/citySlice';
import {toneColors} from '../../styles/theme';
import {
  Button,
  Column,
  Emblem,
  Screen,
  SectionHeader,
  Text,
  useToast,
} from '../base';
import {AlertDetails} from './AlertDetails';
import {EmergencyCallButton} from './EmergencyCallButton';
import {HelpCenterCard} from './HelpCenterCard';

const outcomeEmblems = {
  sent: {icon: 'check', tone: 'accent'},
  acknowledged: {icon: 'user-check', tone: 'accent'},
  composer: {icon: 'message-square-text', tone: 'warning'},
  limited: {icon: 'timer', tone: 'warning'},
  failed: {icon: 'triangle-alert', tone: 'danger'},
};

/** The server may deliver or acknowledge an alert after the app has given up on it. */
function getCurrentOutcome(outcome, alert) {
  if (outcome === 'limited') {
    return outcome;
  }
  return ['sent', 'acknowledged'].includes(alert?.status)
    ? alert.status
    : outcome;
}

function getChannel(outcome, alert) {
  if (alert?.sentAt || alert?.acknowledgedAt) {
    return 'online';
  }
  return outcome === 'composer' ? 'sms' : null;
}

function ReopenComposerButton({message}) {
  const {t} = useTranslation('emergency');
  const {sms} = useDevice();
  const {showToast} = useToast();
  const openComposer = () =>
    sms
      .openComposer(message)
      .catch(() => showToast(t('states.noAppForLink'), {tone: 'warning'}));

  return (
    <Button
      variant="light"
      icon="message-square-text"
      label={t('reopenComposer')}
      onPress={openComposer}
    />
  );
}

/**
 * The screen after an alert: where it went, when and how, and the numbers to call.
 * @param {{result: import('../../services/emergency/sendAlert').AlertResult, target?: object}} props
 */
export function AlertResult({result, target}) {
  const {t} = useTranslation('emergency');
  const {openDialer} = useLinks();
  const isCompact = useIsCompact();
  const {emergencyNumber} = useSelector(selectConfig);
  const alert = useLiveAlert(result.alertId) ?? result.alert;
  const outcome = getCurrentOutcome(result.outcome, alert);
  const center = alert?.helpCenter
    ? {...alert.helpCenter, distanceMeters: alert.distanceMeters}
    : target?.center;
  const title = t(`outcomes.${outcome}.title`);

  useAnnouncement(title);

  const callButtons = (
    <>
      {center && (
        <Button
          variant="danger"
          icon="phone"
          label={t('callCenter')}
          onPress={() => openDialer(center.phone)}
        />
      )}
      <EmergencyCallButton variant={center ? 'secondary' : 'danger'} />
    </>
  );

  return (
    <Screen title={t('title')} footer={callButtons}>
      <Emblem {...outcomeEmblems[outcome]} />
      <Column gap="xs">
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color={toneColors[outcomeEmblems[outcome].tone]}
          align="center">
          {title}
        </Text>
        <Text
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center">
          {t(`outcomes.${outcome}.message`)}
        </Text>
      </Column>
      {outcome === 'composer' && (
        <ReopenComposerButton message={result.message} />
      )}
      {outcome === 'limited' && alert && (
        <SectionHeader variant="label" title={t('previousAlert')} />
      )}
      {center && <HelpCenterCard center={center} />}
      {(alert || outcome === 'composer') && (
        <AlertDetails
          sentAt={alert?.sentAt}
          channel={getChannel(outcome, alert)}
          position={alert ?? target.position}
        />
      )}
      <Text variant="caption" align="center">
        {t('disclaimer', {number: emergencyNumber})}
      </Text>
    </Screen>
  );
}
