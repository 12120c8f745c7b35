// What the app and the audio host say to each other.
//
// On the web the app calls `startHost` (`@musical-eq/audio/host`) and messages pass as objects. On
// phones the host runs in a web view (`@musical-eq/audio/page`) and each message is its JSON text.
// Only the fields typed `Blob` can't cross as text; files then go in chunks.
//
// The app owns all state. After each `ready` it sends `state`, `harmony`, `loop` and `open`.
// Commands take effect in the order sent, except that a job (`open`, `detect`, `export`) takes
// time: wait for `opened` before seeking in the new track or playing it.
import type {
  EngineListening,
  EqEffect,
  Harmony,
  KeyDetection,
  Loudness,
  MeterReading,
  PluginState,
  SongSummary,
  SpectrumFrame,
  TrackMix,
} from '@musical-eq/core';

/** The secure origin that the web view must give the page. Nothing is loaded from it. */
export const PAGE_BASE_URL = 'https://localhost/';
export const MAX_TRACK_MINUTES = 20;
export const MAX_FILE_BYTES = 2 ** 30;
/** The longest tail that `letRing` adds to an export. */
export const MAX_RING_SEC = 30;
/** The size of a chunk before base64: a multiple of 3, so that only the last has padding. */
export const CHUNK_BYTES = 768 * 1024;

/** Chosen by the app, new for each job. A job ends in one event: its result, or `failed`. */
export type JobId = number;

/** `sidechain` is the app's second track: dynamics listen to it, and so can the user. */
export type TrackRole = 'main' | 'sidechain';

export type TrackSource =
  | { kind: 'demo' }
  | { kind: 'blob'; blob: Blob }
  /**
   * The host asks for the bytes with `readChunk`. With `keepAs`, a key that stands for exactly these
   * bytes, it stores them, and a later page that is given the same key asks for none.
   */
  | { kind: 'chunks'; sizeBytes: number; keepAs?: string };

export interface TrackInfo {
  durationSec: number;
  /** The file's own rate, which an export keeps. */
  sampleRate: number;
  /** As in the file. More than two have been mixed down to stereo: tell the user. */
  channels: number;
  /** Identifies the sound: a hash of all the coded audio, without tags. `demo` for the demo loop. */
  audioHash: string;
}

/** A mono track plays on both channels, which is 3 LU more than its file measures. */
export const playedLufs = (fileLufs: number | null, { channels }: TrackInfo): number | null =>
  fileLufs === null ? null : fileLufs + (channels === 1 ? 10 * Math.log10(2) : 0);

export interface TimeSpan {
  fromSec: number;
  toSec: number;
}

export interface LoopRegion {
  startSec: number;
  endSec: number;
}

/** 16 bits are dithered. */
export type ExportBits = 16 | 24;

export interface ExportReport {
  /** 32 is float, which takes the place of what was asked for if that would have clipped. */
  bits: ExportBits | 32;
  /** Each is null for silence. */
  integratedLufs: number | null;
  truePeakDb: number | null;
}

export interface PlayerStatus {
  input: 'file' | 'live';
  /** The file is playing. Always false on live input. */
  playing: boolean;
  /** Live input reaches the output. False each time that live input starts. */
  monitoring: boolean;
}

export type Command =
  /** Only the plugin reads `seenSerial`: see plugin-messages.ts. */
  | { type: 'state'; state: PluginState; seenSerial: number }
  /** Changes the fields that are given. An export takes none of them. */
  | { type: 'listening'; listening: Partial<EngineListening> }
  /** Holds until the next one, whichever track or input plays. */
  | { type: 'harmony'; harmony: Harmony }
  /** Ends live input. On the web, send it from within the tap: Safari starts sound only there. */
  | { type: 'play' }
  | { type: 'pause' }
  /** The system wants silence. Whatever sounds stops, with the reason `interrupted`. */
  | { type: 'interrupt' }
  /** On while the user plays keys. Live input has low latency without it. Off at first. */
  | { type: 'lowLatency'; enabled: boolean }
  | { type: 'seek'; positionSec: number }
  /** Off at first. With no `region`, the whole track loops. */
  | { type: 'loop'; enabled: boolean; region?: LoopRegion | null }
  /**
   * Ends in `opened`. A new main track starts paused at 0, and ends live
   * input. On failure what was loaded stays. A later `open` for the same role cancels this one.
   */
  | { type: 'open'; id: JobId; role: TrackRole; source: TrackSource }
  /** The answer to the oldest unanswered `readChunk`. If the file can't be read, send `cancel`. */
  | { type: 'chunk'; id: JobId; base64: string }
  | { type: 'closeSidechain' }
  /** Which tracks are heard. Alone, the second is as loud as the song. Exports ignore it. */
  | { type: 'mix'; mix: TrackMix }
  /** On: asks for the microphone and pauses the file. Answered by `status` or `liveFailed`. */
  | { type: 'live'; enabled: boolean }
  | { type: 'monitor'; enabled: boolean }
  /** Starts the integrated loudness and the true peak again. Answered by a `frame`. */
  | { type: 'resetLoudness' }
  /**
   * Ends in `detected`. Hears the input before the EQ: the main track or a `span` of it, or 10 to 20 s
   * of live input. It is cancelled if that input is replaced.
   */
  | { type: 'detect'; id: JobId; span?: TimeSpan }
  /**
   * Ends in `exported`. Renders the main track with the state, harmony and sidechain of now, in
   * 24 bits unless told otherwise. It keeps the track's length, unless `letRing` adds the tail.
   */
  | {
      type: 'export';
      id: JobId;
      delivery: 'blob' | 'chunks';
      bits?: ExportBits;
      letRing?: boolean;
      /** A latched chord, which is held all through the track. */
      heldNotes?: number[];
    }
  /** The answer to `writeChunk`. If the chunk can't be written, send `cancel`. */
  | { type: 'chunkWritten'; id: JobId }
  /** The job ends in `failed`, with the code `cancelled`. */
  | { type: 'cancel'; id: JobId };

export type JobErrorCode =
  | 'cancelled'
  /** The file has no bytes, or no samples. */
  | 'empty'
  | 'notAudio'
  /** Audio, in an encoding that this device can't decode. */
  | 'unsupportedFormat'
  /** The file ends before its header says, or is damaged. */
  | 'cutShort'
  /** The sample rate or the channel count changes part way through. */
  | 'formatChanges'
  /** Longer than `MAX_TRACK_MINUTES`. */
  | 'tooLong'
  /** Larger than `MAX_FILE_BYTES`. */
  | 'tooLarge'
  /** The system would not hand over the file's bytes. */
  | 'unreadable'
  | 'outOfMemory'
  /** Detect or export, with nothing loaded. */
  | 'noTrack'
  | 'unexpected';

export type LiveErrorCode = 'denied' | 'noMicrophone' | 'microphoneBusy';

export type StopReason =
  /** The track reached its end with the loop off. The position is back at 0. */
  | 'ended'
  /** A call, another app or a lost output device took the sound. `play` starts it again. */
  | 'interrupted'
  /** The microphone went away. The input is the file again. */
  | 'microphoneLost';

export type HostEvent =
  /** The first event. The engine runs at this rate, so draw the curve at it. */
  | { type: 'ready'; sampleRate: number }
  /** In place of `ready`: there is no Web Audio, as in iOS Lockdown Mode. */
  | { type: 'unavailable' }
  /** The host can't go on. Start a new one, as when the system ends the web view. */
  | { type: 'crashed'; detail: string }
  /** Sent when a field changes, whatever the cause. */
  | { type: 'status'; status: PlayerStatus }
  /** Sound stopped without being asked to. Follows the `status` that says so. */
  | { type: 'stopped'; reason: StopReason }
  /**
   * At least 30 a second while the file plays or input is live, and until the meters have fallen
   * after that; also once after a seek. If they stop during playback, the host is dead.
   */
  | { type: 'frame'; positionSec: number; meters: MeterReading; loudness: Loudness }
  /** As often as `frame`. The last one before a silence is all at the floor. */
  | { type: 'spectrum'; spectrum: SpectrumFrame }
  /**
   * Unasked: once after each main track has opened, and a few times in the first 30 s of live
   * input. `summary` is null if the analysis failed.
   */
  | { type: 'analysed'; input: PlayerStatus['input']; summary: SongSummary | null }
  /**
   * What the state does to the input, whenever that changes. Null until the input is analysed. The
   * host itself gives the auto gain to the engine and to exports.
   */
  | { type: 'effect'; effect: EqEffect | null }
  /** Unasked, once after each second track has opened. `summary` is null if the analysis failed. */
  | { type: 'secondAnalysed'; audioHash: string; summary: SongSummary | null }
  | { type: 'liveFailed'; code: LiveErrorCode }
  /** From 0 to 1, for any job. */
  | { type: 'progress'; id: JobId; fraction: number }
  /** Answer with `chunk`: exactly these bytes of the file being opened. They come in any order. */
  | { type: 'readChunk'; id: JobId; offsetBytes: number; lengthBytes: number }
  /** Append these bytes to the exported file, then answer with `chunkWritten`. */
  | { type: 'writeChunk'; id: JobId; base64: string }
  | { type: 'opened'; id: JobId; role: TrackRole; track: TrackInfo }
  /** Silence and too little signal are results too: see `detection.state`. */
  | { type: 'detected'; id: JobId; detection: KeyDetection }
  /** A WAV file. `blob` is there when the delivery was `blob`. */
  | { type: 'exported'; id: JobId; sizeBytes: number; report: ExportReport; blob?: Blob }
  /** `format` names what is unsupported. `detail` is for logs, not for users. */
  | { type: 'failed'; id: JobId; code: JobErrorCode; format?: string; detail?: string }
  /** A file is `opened` while it still decodes. That has failed, so open another track. */
  | { type: 'trackLost'; role: TrackRole; code: JobErrorCode };

export interface AudioHost {
  /** May be called at once, before `ready`. */
  send(command: Command): void;
  /** Frees the audio device and the microphone. No event follows. */
  close(): void;
}
