interface FileFacts {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Frees the copy that a phone makes of a picked file. The user's own file is never touched. */
  release(): void;
}

/**
 * The web has the file as a Blob. Phones read it in chunks, so that it is never whole in memory.
 * Their `uri` is that of the app's own copy.
 */
export type PickedFile = FileFacts &
  (
    | { blob: Blob }
    | {
        readonly uri: string;
        readBase64(offsetBytes: number, lengthBytes: number): Promise<string>;
      }
  );

export interface OutgoingFile {
  /** Any text: it is made safe for a file name. */
  name: string;
  kind: 'json' | 'wav';
  /**
   * A text, or a job that makes a big file: on phones it appends chunks, and on the web it
   * returns a Blob. If the job rejects, nothing is shared and nothing is left behind.
   */
  content: string | ((appendBase64: (chunk: string) => void) => Promise<Blob | undefined>);
  /** About how large the job's file will be. Phones check for room before they start it. */
  expectedBytes?: number;
}

/** A file doesn't fit in the phone's storage. The message tells the user how much to free. */
export class NoRoomError extends Error {}

export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  wav: { mimeType: 'audio/wav', UTI: 'com.microsoft.waveform-audio' },
};

/** Names the app's copy of an audio file. The copies made by release 0.2.0 have no hash. */
export type FileIdentity = Pick<PickedFile, 'name' | 'sizeBytes'> & { audioHash?: string };
