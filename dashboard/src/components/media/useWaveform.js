import {useQuery} from '@tanstack/react-query';

const barCount = 36;
const sampleRateHz = 8000;
const silentLevels = Array(barCount).fill(0);

async function fetchLevels(url, signal) {
  const response = await fetch(url, {signal});
  const decoder = new OfflineAudioContext(1, 1, sampleRateHz);
  const audio = await decoder.decodeAudioData(await response.arrayBuffer());
  const samples = audio.getChannelData(0);
  const samplesPerBar = samples.length / barCount;
  const peaks = silentLevels.map((_, index) =>
    samples
      .subarray(index * samplesPerBar, (index + 1) * samplesPerBar)
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
  const maxPeak = Math.max(...peaks) || 1;
  return peaks.map(peak => peak / maxPeak);
}

/** Returns the loudness of the audio at `url` over time, from 0 to 1; flat until decoded. */
export function useWaveform(url) {
  const levels = useQuery({
    queryKey: ['waveform', url],
    queryFn: ({signal}) => fetchLevels(url, signal),
    staleTime: 'static',
  });
  return levels.data ?? silentLevels;
}
