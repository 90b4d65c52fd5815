import {useNavigationState} from '@react-navigation/native';
import {millisecondsInSecond} from 'date-fns/constants';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Column, Screen, Text} from '../../components/base';
import {AlertResult} from '../../components/emergency/AlertResult';
import {CountdownRings} from '../../components/emergency/CountdownRings';
import {EmergencyCallButton} from '../../components/emergency/EmergencyCallButton';
import {HelpCenterCard} from '../../components/emergency/HelpCenterCard';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {
  countdownDurationMs,
  useEmergencyAlert,
} from '../../hooks/useEmergencyAlert';
import {useIsCompact} from '../../hooks/useIsCompact';

const styles = StyleSheet.create({
  progress: {flexGrow: 1},
  cancelButton: {minHeight: 64},
});

function CenterChoice({helpCenters, onChoose}) {
  const {t} = useTranslation('emergency');

  useAnnouncement(t('choose.message'));

  return (
    <Screen
      title={t('choose.title')}
      footer={<EmergencyCallButton variant="danger" />}>
      <Text color="textSecondary">{t('choose.message')}</Text>
      {helpCenters.map(center => (
        <HelpCenterCard
          key={center.id}
          center={center}
          onPress={() => onChoose(center)}
        />
      ))}
    </Screen>
  );
}

function AlertProgress({seconds, center, onCancel}) {
  const {t} = useTranslation('emergency');
  const isCompact = useIsCompact();

  useAnnouncement(
    seconds > 0 ? t('countdown.announcement', {seconds}) : t('countdown.title'),
  );

  const actions = (
    <>
      {onCancel && (
        <Button
          variant="light"
          label={t('actions.cancel')}
          style={styles.cancelButton}
          onPress={onCancel}
        />
      )}
      <EmergencyCallButton />
    </>
  );

  return (
    <Screen footer={actions}>
      <Column
        gap={isCompact ? 'sm' : 'lg'}
        justify="center"
        style={styles.progress}>
        <Column gap="xs">
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            align="center">
            {t('countdown.title')}
          </Text>
          <Text variant="secondary" align="center">
            {t(onCancel ? 'countdown.message' : 'sending.message')}
          </Text>
        </Column>
        <CountdownRings
          seconds={seconds}
          totalSeconds={countdownDurationMs / millisecondsInSecond}
        />
        {center && <HelpCenterCard center={center} />}
      </Column>
    </Screen>
  );
}

/** An expired session removes the screens below this one. The alert goes on, with Sign-in to return to. */
function useSignInAsBackRoute(navigation, route) {
  const isFirstRoute = useNavigationState(
    state => state.routes[0].key === route.key,
  );

  useEffect(() => {
    if (isFirstRoute) {
      navigation.reset({index: 1, routes: [{name: 'SignIn'}, route]});
    }
  }, [isFirstRoute, navigation, route]);
}

/** Counts down, sends the alert, and shows the result. It works offline and signed out. */
export function EmergencyScreen({navigation, route}) {
  // The screen stays mounted during its closing animation, in which the countdown could end.
  const isCancelled = useNavigationState(
    state => !state.routes.some(({key}) => key === route.key),
  );
  const {phase, seconds, target, result, helpCenters, sendToCenter} =
    useEmergencyAlert({isCancelled});

  useSignInAsBackRoute(navigation, route);

  if (phase === 'finished') {
    return <AlertResult result={result} target={target} />;
  }
  if (phase === 'choosing') {
    return <CenterChoice helpCenters={helpCenters} onChoose={sendToCenter} />;
  }
  return (
    <AlertProgress
      seconds={seconds}
      center={target.center}
      onCancel={phase === 'countdown' ? () => navigation.goBack() : undefined}
    />
  );
}
