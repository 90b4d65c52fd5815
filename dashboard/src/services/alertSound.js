const toneFrequenciesHz = [880, 660, 880, 660];
const toneSeconds = 0.22;
const volume = 0.25;

let audioContext;

/** Returns whether the browser keeps the page silent, as it does until the first click or key press. */
export function isSoundBlocked() {
  return navigator.userActivation?.hasBeenActive === false;
}

/** Plays a short two-tone alarm. Nothing is queued while sound is blocked. */
export function playAlertSound() {
  if (isSoundBlocked()) {
    return;
  }
  audioContext ??= new AudioContext();
  const startSeconds = audioContext.currentTime;
  const oscillator = new OscillatorNode(audioContext, {type: 'triangle'});
  toneFrequenciesHz.forEach((frequencyHz, index) =>
    oscillator.frequency.setValueAtTime(
      frequencyHz,
      startSeconds + index * toneSeconds,
    ),
  );
  oscillator
    .connect(new GainNode(audioContext, {gain: volume}))
    .connect(audioContext.destination);
  oscillator.start(startSeconds);
  oscillator.stop(startSeconds + toneFrequenciesHz.length * toneSeconds);
}
