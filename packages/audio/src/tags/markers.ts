// Markers and sampler loops from other containers, as WAV's chunks.
import { concatBytes, riffChunk, uint32s } from '../riff';
import type { Tag } from './tags';

export interface Marker {
  id: number;
  frame: number;
  name: string;
}

export interface SamplerLoop {
  startFrame: number;
  /** The first frame after the loop. */
  endFrame: number;
  /** It plays forwards and backwards by turns. */
  alternates: boolean;
}

export function markerTags(markers: Marker[]): Tag[] {
  if (markers.length === 0) return [];
  const points = markers.flatMap(({ id, frame }) => [
    uint32s(id, frame),
    'data',
    uint32s(0, 0, frame),
  ]);
  const labels = markers.map(({ id, name }) => riffChunk('labl', uint32s(id), `${name}\0`));
  return [
    { kind: 'chunk', id: 'cue ', body: concatBytes([uint32s(markers.length), ...points]) },
    { kind: 'chunk', id: 'LIST', body: concatBytes(['adtl', ...labels]) },
  ];
}

export function samplerTag(sampleRate: number, midiNote: number, loops: SamplerLoop[]): Tag {
  const header = uint32s(0, 0, Math.round(1e9 / sampleRate), midiNote, 0, 0, 0, loops.length, 0);
  const entries = loops.map(({ startFrame, endFrame, alternates }, id) =>
    uint32s(id, Number(alternates), startFrame, endFrame - 1, 0, 0),
  );
  return { kind: 'chunk', id: 'smpl', body: concatBytes([header, ...entries]) };
}
