// The keys and chords found in each sound. They are cached in a folder that the system may empty,
// apart from the storage that holds the user's data.
import {
  CONCERT_A4_HZ,
  planKeys,
  type Chords,
  type KeyPlan,
  type SongSummary,
} from '@musical-eq/core';
import * as v from 'valibot';
import { create } from 'zustand';
import { readCachedText, writeCachedText } from '../../services/files/text-cache';
import { DEMO_ID } from '../song/song-store';
import { pitchClass, seconds, timelineSchema, tuning } from '../stored/schemas';

export interface Detected extends KeyPlan {
  chords: Chords;
  durationSec: number;
}

/** By audio hash. */
export const useDetectedStore = create<Partial<Record<string, Detected>>>(() => ({
  [DEMO_ID]: {
    keys: [{ root: 9, mode: 'minor' }],
    tuningA4Hz: CONCERT_A4_HZ,
    timeline: [],
    chords: [],
    durationSec: Infinity,
  },
}));

const cachedSchema = v.object({
  keys: v.array(v.object({ root: pitchClass, mode: v.picklist(['major', 'minor']) })),
  tuningA4Hz: tuning,
  timeline: timelineSchema,
  chords: v.array(v.object({ atSec: seconds, notes: v.array(pitchClass) })),
  durationSec: v.number(),
});

export function rememberDetected(audioHash: string, summary: SongSummary) {
  const { chords, durationSec } = summary;
  const detected = { ...planKeys(summary), chords, durationSec };
  useDetectedStore.setState({ [audioHash]: detected });
  writeCachedText(audioHash, JSON.stringify(detected)).catch((error) =>
    console.warn('An analysis was not cached:', error),
  );
}

/** Reads the cache. A missing or damaged entry is no loss, since each opened track is analysed. */
export async function loadDetected(audioHash: string) {
  const cached = await readCachedText(audioHash)
    .then((text) => text && v.parse(cachedSchema, JSON.parse(text)))
    .catch(() => null);
  if (cached) useDetectedStore.setState((known) => ({ [audioHash]: known[audioHash] ?? cached }));
}
