import {Vibration} from 'react-native';

/** Alternating pauses and pulses on Android. iOS has one fixed pulse length. */
const patternsMs = {
  tick: [0, 30],
  success: [0, 30, 80, 60],
  warning: [0, 200, 100, 200],
};

/** @returns {import('../deviceServices').HapticService} */
export function createHapticService() {
  return {vibrate: kind => Vibration.vibrate(patternsMs[kind])};
}
