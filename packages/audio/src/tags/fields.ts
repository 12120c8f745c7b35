/** A text that most containers know, each under a name of its own. */
interface Field {
  /** Its ID3v2.4 frame. */
  frame: string;
  /** Its chunks in WAV's INFO list. */
  info: string[];
}

/** The frame, the INFO chunks, and the field's names elsewhere, in capitals. */
const FIELDS: [frame: string, info: string[], names: string[]][] = [
  ['TIT2', ['INAM'], ['TITLE', '©NAM', 'NAME', 'TT2']],
  ['TPE1', ['IART'], ['ARTIST', '©ART', 'AUTH', 'TP1']],
  ['TALB', ['IPRD'], ['ALBUM', '©ALB', 'TAL']],
  ['TDRC', ['ICRD'], ['DATE', 'YEAR', '©DAY', 'TYER', 'TYE', 'DATE_RECORDED', 'RECORDED DATE']],
  ['TCON', ['IGNR'], ['GENRE', '©GEN']],
  // Readers disagree on which chunk has the track number.
  ['TRCK', ['ITRK', 'IPRT'], ['TRACK', 'TRACKNUMBER', 'TRACK NUMBER', 'PART_NUMBER', 'TRK']],
  ['COMM', ['ICMT'], ['COMMENT', 'COMMENTS', 'DESCRIPTION', '©CMT', 'ANNO']],
  ['TCOP', ['ICOP'], ['COPYRIGHT', 'CPRT', '©CPY', '(C) ', 'TCR']],
  ['TCOM', ['IMUS'], ['COMPOSER', '©WRT', 'TCM']],
  ['TLAN', ['ILNG'], ['LANGUAGE', 'TLA']],
  ['TENC', ['ITCH'], ['ENCODEDBY', 'ENCODED_BY', 'TEN']],
  ['TPE2', [], ['ALBUMARTIST', 'ALBUM_ARTIST', 'ALBUM ARTIST', 'AART', 'TP2']],
  ['TPOS', [], ['DISC', 'DISCNUMBER', 'TPA']],
  ['TBPM', [], ['BPM', 'TEMPO', 'TBP']],
  ['TKEY', [], ['KEY', 'INITIALKEY', 'INITIAL_KEY', 'KEY SIGNATURE', 'TKE']],
  ['TSRC', [], ['ISRC', 'TRC']],
  ['TPUB', [], ['PUBLISHER', 'LABEL', 'ORGANIZATION', 'TPB']],
  ['TIT1', [], ['GROUPING', '©GRP', 'TT1']],
  ['TIT3', [], ['SUBTITLE', 'TT3']],
  ['TEXT', [], ['LYRICIST', 'TXT']],
  ['TPE3', [], ['CONDUCTOR', 'TP3']],
  ['TPE4', [], ['REMIXER', 'TP4']],
  ['USLT', [], ['LYRICS', 'UNSYNCEDLYRICS', '©LYR']],
];

/** Undefined for a name of the user's own. */
export function fieldOf(name: string): Field | undefined {
  const known = FIELDS.find((field) => field.flat().includes(name.toUpperCase()));
  if (known) return { frame: known[0], info: known[1] };
  return /^T[A-Z\d]{3}$/.test(name) ? { frame: name, info: [] } : undefined;
}
