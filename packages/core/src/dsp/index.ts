export { harmonicWeight } from './design/envelope';
export type { MeterReading } from './engine/signal-chain';
export { createAudioEngine, type AudioEngine } from './engine/engine';
export type { Levels } from './engine/meter';
export { warmUpEngine } from './engine/warm-up';
export { bandCurveDb } from './response/curve';
export { createCurveGrid, type CurveGrid } from './response/grid';
export { responseDb } from './response/response';
export { ringTimeSec } from './response/ring-time';
