// What an MP4 file's `moov` box holds and Mediabunny doesn't give.
import type { InputAudioTrack } from 'mediabunny';
import { JobError } from '../job-error';
import { readAlacConfig, type AlacConfig } from './alac';
import { readAll, readText, readView, sliceFile, type FileBytes } from './file-bytes';

const ALAC_CONFIG_BYTES = 24;
const MAX_PADDING_SEC = 0.15;

/** The box, and its bytes as text to search in. */
async function readMoov(file: FileBytes): Promise<{ moov: FileBytes; text: string }> {
  const header = await readView(file, 0, 16);
  const boxBytes = header.getUint32(0) === 1 ? Number(header.getBigUint64(8)) : header.getUint32(0);
  if ((await readText(file, 4, 8)) !== 'moov')
    return readMoov(sliceFile(file, boxBytes || Infinity));
  const moov = sliceFile(file, 0, boxBytes || Infinity);
  return { moov, text: new TextDecoder('latin1').decode(await readAll(moov)) };
}

/** What follows a marker. */
export async function findInMoov(file: FileBytes, marker: string): Promise<FileBytes | undefined> {
  const { moov, text } = await readMoov(file);
  const at = text.indexOf(marker);
  return at < 0 ? undefined : sliceFile(moov, at + marker.length);
}

export async function findAlacConfig(file: FileBytes): Promise<AlacConfig> {
  const config = await findInMoov(file, '\0\0\0$alac\0\0\0\0');
  if (!config) throw new JobError('cutShort');
  return readAlacConfig(await readView(config, 0, ALAC_CONFIG_BYTES));
}

/** The length of the only audio track's only edit, and the step that it is rounded to. */
async function readEdit(file: FileBytes): Promise<{ editSec: number; stepSec: number } | null> {
  const { moov, text } = await readMoov(file);
  const handlers = [...text.matchAll(/hdlr.{8}soun/gs)];
  if (handlers.length !== 1) return null;
  const listAt = text.lastIndexOf('elst', handlers[0].index);
  if (listAt < text.lastIndexOf('tkhd', handlers[0].index)) return null;

  const bodyAt = (at: number) => readView(moov, at + 4, at + 28);
  const [header, list] = [await bodyAt(text.indexOf('mvhd')), await bodyAt(listAt)];
  // Version 1 of each box has times of 64 bits.
  const stepSec = 1 / header.getUint32(header.getUint8(0) ? 20 : 12);
  const steps = list.getUint8(0) ? Number(list.getBigUint64(8)) : list.getUint32(8);
  return list.getUint32(4) === 1 && steps > 0 ? { editSec: steps * stepSec, stepSec } : null;
}

/**
 * The track's length, given that of its packets. An encoder leaves its padding out in one of three
 * ways: with iTunes' tag, with an edit, or by stating a shorter last packet.
 */
export async function mp4DurationSec(
  file: FileBytes,
  track: InputAudioTrack,
  packetsSec: number,
): Promise<number> {
  const { raw } = await track.input.getMetadataTags();
  const taggedSteps = parseInt(String(raw?.iTunSMPB).trim().split(/\s+/)[3], 16);
  const taggedSec = taggedSteps / (await track.getTimeResolution());
  // Converters copy the tag along with the others, so it may be another file's.
  if (taggedSec <= packetsSec && packetsSec - taggedSec < MAX_PADDING_SEC) return taggedSec;
  const edit = await readEdit(file);
  return edit && edit.editSec < packetsSec - edit.stepSec ? edit.editSec : packetsSec;
}
