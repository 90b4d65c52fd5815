const progressIntervalMs = 100;

/**
 * Creates a `Recorder` that reports a varying level and captures no audio.
 *
 * @param {() => import('../../app/src/services/deviceServices').TemporaryFile} createAudioFile
 */
export function createFakeRecorder(createAudioFile) {
  let session = null;

  function stopSession() {
    if (!session) {
      return null;
    }
    const {timer, durationMs} = session;
    clearInterval(timer);
    session = null;
    return {...createAudioFile(), durationMs};
  }

  function interruptRecording() {
    const onAutoStop = session?.onAutoStop;
    onAutoStop?.(stopSession());
  }

  async function startRecording({maxDurationMs, onProgress, onAutoStop}) {
    stopSession();
    const timer = setInterval(() => {
      session.durationMs += progressIntervalMs;
      const {durationMs} = session;
      const level = Math.sin(durationMs / 170) * Math.sin(durationMs / 610);
      onProgress({durationMs, level: 0.15 + 0.8 * Math.abs(level)});
      if (durationMs >= maxDurationMs) {
        interruptRecording();
      }
    }, progressIntervalMs);
    session = {timer, onAutoStop, durationMs: 0};
  }

  return {
    service: {
      startRecording,
      stopRecording: async () => stopSession(),
      async cancelRecording() {
        stopSession();
      },
    },
    interruptRecording,
  };
}
