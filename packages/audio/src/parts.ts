// What the plugin shares with the audio host. Each of its threads bundles the few that it uses.
export { analyseLiveInput, estimateEffect } from './analyse';
export { detectInLiveInput } from './detect';
export { Analysis } from './host/analysis';
export { Job } from './host/job';
export { scriptUrl } from './host/scripts';
export { silentBlock } from './track/track';
export { serveSpectrum } from './workers/serve-spectrum';
export { AudioTaps } from './worklet/audio-taps';
export { BLOCK_FRAMES, type TapListener, type WorkletCommand } from './worklet/wire';
