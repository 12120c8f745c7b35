// An export has new samples in a new encoding, so what a tag says of either is left out.
import { byteText } from '../decode/file-bytes';
import { concatBytes } from '../riff';
import type { Tag } from './tags';

/** Levels, checksums and fingerprints. */
const TEXTS_OF_SAMPLES =
  /^(REPLAYGAIN_|R128_|MP3GAIN_|ITUNNORM|ACOUSTID.FINGERPRINT|ACCURATERIP|SERATO_(AUTOGAIN|OVERVIEW))|DYNAMIC RANGE$/i;
const TEXTS_OF_ENCODING =
  /^(ENCOD(ER|ING).*|VENDOR|©TOO|©SWR|ISFT|TSSE?|TLEN?|TSIZ?|TFL?T|ITUN(SMPB|PGAP)|DURATION|(MAJOR|COMPATIBLE)_BRANDS?|MINOR_VERSION|.*CHANNEL_MASK)$/i;
/** By the frame's id, followed by the start of its body. */
const OUTDATED_FRAMES =
  /^(RVA|RGAD|EQU|MLLT|ASPI|SEEK|AENC|COMM.*iTun(NORM|SMPB|PGAP)|PRIV(PeakValue|AverageLevel)|GEOB.*Serato (Autotags|Overview|Offsets))/s;
/** Peaks, checksums, quality reports, editors' waveform pictures, and Pro Tools' identity for a file. */
const OUTDATED_CHUNKS = /^(PEAK|levl|MD5 |qlty|rgad|ovwf|LGWV|DGDA|minf|umid)$/;
/** They say what each channel of a surround file is. */
const SURROUND_CHUNKS = /^(chna|axml|dbmd)$/;

/** From version 2, `bext` has five loudness values. EBU Tech 3285 marks an unknown one as 0x7fff. */
function bextWithoutLoudness(body: Uint8Array): Uint8Array {
  const [versionOffset, loudnessOffset, loudnessEnd] = [346, 412, 422];
  if (!(body[versionOffset] >= 2)) return body;
  return body.map((byte, at) =>
    at >= loudnessOffset && at < loudnessEnd ? [0xff, 0x7f][at % 2] : byte,
  );
}

function withoutElements(xml: Uint8Array, names: string[]): Uint8Array {
  const text = new TextDecoder().decode(xml);
  const kept = text.replace(new RegExp(`<(${names.join('|')})>.*?</\\1>`, 'gs'), '');
  return kept === text ? xml : concatBytes([kept]);
}

/** The tag, the part of it that holds for an export, or null. */
export function stillTrue(tag: Tag, isMixedDown: boolean): Tag | null {
  if (tag.kind === 'text')
    return TEXTS_OF_SAMPLES.test(tag.name) || TEXTS_OF_ENCODING.test(tag.name) ? null : tag;
  const { kind, id, body } = tag;
  if (kind === 'frame') {
    // Without its zero bytes, UTF-16 reads like the other encodings.
    const start = byteText(body.subarray(0, 100).filter(Boolean));
    return OUTDATED_FRAMES.test(id + start) ? null : tag;
  }
  if (id === 'bext') return { kind, id, body: bextWithoutLoudness(body) };
  if (id === 'iXML') {
    const outdated = ['LOUDNESS', 'BWF_(?:LOUDNESS|MAX)_\\w+', 'AUDIO_BIT_DEPTH'];
    if (isMixedDown) outdated.push('TRACK_LIST');
    return { kind, id, body: withoutElements(body, outdated) };
  }
  return OUTDATED_CHUNKS.test(id) || (isMixedDown && SURROUND_CHUNKS.test(id)) ? null : tag;
}
