import {
  ADTS,
  AudioSampleSink,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';
import { JobError } from '../job-error';
import type { DecodedBlock } from '../track/store-track';
import { silentBlock } from '../track/track';
import type { FileBytes } from './file-bytes';
import type { Probe } from './probe';

/**
 * Up to this length a compressed file goes to the platform's whole-file decoder, which trims the
 * encoder's padding so that loops are gapless, but needs several times the track's size in memory.
 */
const WHOLE_FILE_SEC = 5 * 60;

async function* streamTrack(track: InputAudioTrack): AsyncGenerator<DecodedBlock> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const { sampleRate, numberOfChannels, numberOfFrames, timestamp } = sample;
    // Frames before time 0 only prime the decoder.
    const frameOffset = Math.max(0, Math.round(-timestamp * sampleRate));
    if (frameOffset < numberOfFrames) {
      const block = silentBlock(numberOfChannels, numberOfFrames - frameOffset);
      block.forEach((samples, planeIndex) =>
        sample.copyTo(samples, { format: 'f32-planar', planeIndex, frameOffset }),
      );
      yield { block, sampleRate };
    }
    sample.close();
  }
}

/** WAV and the common compressed formats. Null for any other file. */
export async function probeMedia(file: FileBytes): Promise<Probe | null> {
  const input = new Input({
    formats: [WAVE, MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS],
    source: new CustomSource({
      getSize: () => file.sizeBytes,
      read: file.read,
      prefetchProfile: 'fileSystem',
    }),
  });
  if (!(await input.canRead())) return null;

  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new JobError((await input.getTracks()).length > 0 ? 'notAudio' : 'cutShort');
  const codec = await track.getCodec();
  const durationSec = (await track.getDurationFromMetadata()) ?? (await track.computeDuration());
  const wantsStream = (await input.getFormat()) === WAVE || durationSec > WHOLE_FILE_SEC;
  return {
    facts: {
      sampleRate: await track.getSampleRate(),
      durationSec,
      ifUndecodable: codec ? 'cutShort' : 'unsupportedFormat',
    },
    stream: wantsStream && (await track.canDecode()) ? () => streamTrack(track) : undefined,
  };
}
