/** A text under the name that its container gives it, such as `TIT2`, `©nam` or `TITLE`. */
export interface TextTag {
  kind: 'text';
  name: string;
  value: string;
}

/** An ID3v2 frame that is not plain text, or a chunk in WAV's layout. */
export interface BinaryTag {
  kind: 'frame' | 'chunk';
  id: string;
  body: Uint8Array;
}

/** Something that a file says about its audio. */
export type Tag = TextTag | BinaryTag;

export const textTags = (values: Record<string, string | number | undefined>): TextTag[] =>
  Object.entries(values).flatMap(([name, value]) =>
    value ? [{ kind: 'text', name, value: String(value) }] : [],
  );

/** UTF-8, up to the first zero byte. */
export const decodeText = (bytes: Uint8Array): string =>
  new TextDecoder().decode(bytes).split('\0')[0];
