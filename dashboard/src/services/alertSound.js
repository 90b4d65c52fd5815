const toneFrequenciesHz = [880, 660, 880, 660];
const toneSeconds = 0.22;
const volume = 0.25;

let audioContext;

/**
 * Plays a short two-tone alarm. Browsers keep a page silent until its first
 * click or key press; before that, nothing is queued.
 */
export function playAlertSound() {
  if (navigator.userActivation?.hasBeenActive === false) {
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
