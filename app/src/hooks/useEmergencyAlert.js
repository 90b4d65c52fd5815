import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {findAlertTarget} from '../services/emergency/alertTarget';
import {deliveryTimeoutMs, sendAlert} from '../services/emergency/sendAlert';
import {selectHelpCenters} from '../store/citySlice';
import {selectHomeSchedule} from '../store/scheduleApi';
import {selectIsSignedIn} from '../store/sessionSlice';
import {useAppActive} from './useAppActive';
import {useCountdown} from './useCountdown';
import {useDevice} from './useDevice';
import {useFormat} from './useFormat';
import {useIsOnline} from './useIsOnline';
import {usePosition} from './usePosition';
import {useRuntime} from './useRuntime';

export const countdownDurationMs = 3000;

/** How long after the countdown a fix may take before the last known one is used. */
const fixTimeoutMs = 3000;

/**
 * Runs an emergency alert from the countdown to its result. `isCancelled` stops it until
 * `phase` is `sending`. In the phase `choosing`, pass one of `helpCenters` to `sendToCenter`.
 * @returns {{phase: 'countdown' | 'choosing' | 'sending' | 'finished', seconds: number, target: object, result: ?object, helpCenters: object[], sendToCenter: Function}}
 */
export function useEmergencyAlert({isCancelled}) {
  const {sms, haptics} = useDevice();
  const {apiClient} = useRuntime();
  const {getDate, getTimeOfDay} = useFormat();
  const isOnline = useIsOnline();
  const isSignedIn = useSelector(selectIsSignedIn);
  const helpCenters = useSelector(selectHelpCenters);
  const homeArea = useSelector(selectHomeSchedule)?.area;
  const {status: positionStatus, fix, lastFix} = usePosition();
  const [countdownEndMs] = useState(() => Date.now() + countdownDurationMs);
  const seconds = useCountdown(countdownEndMs);
  const isAppActive = useAppActive();
  // On Android a location prompt suspends the app, so the timeouts start again on its return.
  const waitStartMs = useMemo(
    () => (isAppActive ? Math.max(countdownEndMs, Date.now()) : countdownEndMs),
    [countdownEndMs, isAppActive],
  );
  const hasFixTimedOut = useCountdown(waitStartMs + fixTimeoutMs) === 0;
  const [attempt, setAttempt] = useState(null);

  const target = useMemo(
    () => findAlertTarget({fix, lastFix, homeArea, helpCenters}),
    [fix, lastFix, homeArea, helpCenters],
  );
  const isPositionSettled = positionStatus !== 'locating';
  // Android runs no timer in the background, so a locked screen or a call ends the countdown.
  const isWaitOver = isAppActive
    ? seconds === 0 && (isPositionSettled || hasFixTimedOut)
    : isPositionSettled;
  const isDue = !attempt && !isCancelled && isWaitOver;
  const needsChoice = !target.center && helpCenters.length > 0;

  async function send(chosenTarget, startMs) {
    setAttempt({target: chosenTarget});
    const request = {
      target: chosenTarget,
      canUseServer: isOnline && isSignedIn,
      deadlineMs: startMs + deliveryTimeoutMs,
      localTime: `${getDate(startMs)} ${getTimeOfDay(startMs)}`,
    };
    const result = await sendAlert(request, {apiClient, sms});
    haptics.vibrate(result.outcome === 'sent' ? 'success' : 'warning');
    setAttempt({target: chosenTarget, result});
  }

  const sendToTarget = useEffectEvent(() =>
    send(target, isAppActive ? waitStartMs : Date.now()),
  );

  useEffect(() => {
    if (isDue && !needsChoice) {
      sendToTarget();
    }
  }, [isDue, needsChoice]);

  useEffect(() => {
    if (seconds > 0) {
      haptics.vibrate('tick');
    }
  }, [haptics, seconds]);

  function getPhase() {
    if (attempt) {
      return attempt.result ? 'finished' : 'sending';
    }
    return isDue && needsChoice ? 'choosing' : 'countdown';
  }

  return {
    phase: getPhase(),
    seconds,
    target,
    ...attempt,
    helpCenters,
    sendToCenter: center => send({position: null, center}, Date.now()),
  };
}
