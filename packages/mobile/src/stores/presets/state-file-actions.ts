import {
  formatState,
  InvalidStateError,
  MAX_STATE_FILE_BYTES,
  parseState,
  splitState,
  type ParsedState,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { pickFile, shareFile, type PickedFile } from '../../services/files';
import { loadEq } from '../eq/eq-actions';
import { heardState } from '../listening/heard-state';
import { beginGesture, endGesture } from '../history/history';
import { changeListening } from '../listening/listening-store';
import { notify } from '../view/notice-store';
import { editSong } from '../song/song-actions';
import { choicesFor } from '../song/key-choices';
import { songHarmony } from '../song/song-harmony';
import { currentSong, DEMO_ID, NO_CHOICES } from '../song/song-store';

const SHOWN_WARNINGS = 2;

export interface StateFile extends ParsedState {
  name: string;
}

function warningText(warnings: string[]): string {
  const count = warnings.length - SHOWN_WARNINGS;
  const rest = count > 0 ? [i18next.t('library:file.moreWarnings', { count })] : [];
  return `${[...warnings.slice(0, SHOWN_WARNINGS), ...rest].join('. ')}.`;
}

async function read(file: PickedFile): Promise<StateFile> {
  if (file.sizeBytes > MAX_STATE_FILE_BYTES) {
    throw new InvalidStateError(i18next.t('library:file.tooLarge'));
  }
  return { name: file.name, ...parseState(await file.readText()) };
}

/** Null if the user cancels, or if the file is no state, which they are then told. */
export async function pickStateFile(): Promise<StateFile | null> {
  try {
    const file = await pickFile();
    return file && (await read(file).finally(file.release));
  } catch (error) {
    const reason =
      error instanceof InvalidStateError ? error.reason : i18next.t('library:file.unreadable');
    notify(i18next.t('library:file.invalid', { reason }), 'error');
    return null;
  }
}

/** Whether the file's keys differ from ones that the user set, or that were detected in their song. */
export function replacesSongKeys({ state, lacksKeys }: StateFile): boolean {
  const { id, slots } = currentSong();
  const { scaleSlots, activeSlot, timeline, sources } = songHarmony();
  const hasKeys = !dequal(slots, NO_CHOICES.slots) || (id !== DEMO_ID && sources[0] !== 'none');
  const playsOtherSlot = timeline.length === 0 && activeSlot !== state.activeSlot;
  return hasKeys && !lacksKeys && (playsOtherSlot || !dequal(scaleSlots, state.scaleSlots));
}

/** Loads a state file as one undo step, with its keys or without. The song's timeline stays. */
export function importState({ name, state, warnings, lacksKeys }: StateFile, withKeys: boolean) {
  const { eq, keys, listening } = splitState(state);
  beginGesture();
  loadEq({ eq, origin: { fileName: name.replace(/(.)\.json$/i, '$1'), eq } });
  if (withKeys && !lacksKeys) editSong(choicesFor(keys, songHarmony().timeline));
  endGesture();
  changeListening(listening);
  notify(i18next.t('library:file.imported', { name }));
  if (warnings.length > 0) notify(warningText(warnings), 'error');
}

export const exportState = (name: string, state = heardState()) =>
  shareFile({ name, kind: 'json', content: formatState(state) }).catch((error: Error) =>
    notify(i18next.t('library:file.exportFailed', { reason: error.message }), 'error'),
  );
