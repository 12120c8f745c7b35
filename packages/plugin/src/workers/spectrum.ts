import { serveSpectrum } from '@musical-eq/audio/parts';

onmessage = ({ data: { taps, sampleRate } }) =>
  serveSpectrum(taps, sampleRate, (spectrum) => postMessage(spectrum));
