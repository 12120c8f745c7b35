// The worker for one long job. Each job gets its own, so that cancelling is just ending it.
import { expose } from 'comlink';
import {
  analyseHarmony,
  analyseLiveInput,
  analyseSound,
  estimateEffect,
  measureEffect,
  measureExportGainDb,
} from '../analyse';
import { decodeFile, type DecodeWhole } from '../decode/decode-file';
import { openBlob, openFileBytes, type ReadChunk } from '../decode/file-bytes';
import { renderDemoLoop } from '../demo';
import { detectInLiveInput, detectInTrack } from '../detect';
import { planSegments } from '../export/segments';
import { writeSegment } from '../export/write-segment';
import { storeTrack, type OnStored } from '../track/store-track';

const jobs = {
  openDemo: (sampleRate: number) =>
    storeTrack([{ block: renderDemoLoop(sampleRate), sampleRate }], { audioHash: 'demo' }),
  openBlob: (blob: Blob, whole: DecodeWhole, onPlayable: OnStored) =>
    decodeFile(openBlob(blob), whole, onPlayable),
  openChunks: (sizeBytes: number, read: ReadChunk, whole: DecodeWhole, onPlayable: OnStored) =>
    decodeFile(openFileBytes(sizeBytes, read), whole, onPlayable),
  planSegments,
  writeSegment,
  detectInTrack,
  detectInLiveInput,
  analyseHarmony,
  analyseSound,
  analyseLiveInput,
  estimateEffect,
  measureEffect,
  measureExportGainDb,
};

export type JobWorker = typeof jobs;

expose(jobs);
