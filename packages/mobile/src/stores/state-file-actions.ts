import { formatState, InvalidStateError, MAX_STATE_FILE_BYTES, parseState } from '@musical-eq/core';
import i18next from 'i18next';
import { pickFile, shareFile, type PickedFile } from '../services/files';
import { currentEq, loadEq } from './eq-store';
import { notify } from './notice-store';

const SHOWN_WARNINGS = 2;

function warningText(warnings: string[]): string {
  const count = warnings.length - SHOWN_WARNINGS;
  const rest = count > 0 ? [i18next.t('library:file.moreWarnings', { count })] : [];
  return `${[...warnings.slice(0, SHOWN_WARNINGS), ...rest].join('. ')}.`;
}

async function load(file: PickedFile) {
  if (file.sizeBytes > MAX_STATE_FILE_BYTES) {
    throw new InvalidStateError(i18next.t('library:file.tooLarge'));
  }
  const { state, warnings } = parseState(await file.readText());
  loadEq({ state, preset: null });
  notify(i18next.t('library:file.imported', { name: file.name }));
  if (warnings.length > 0) notify(warningText(warnings), 'error');
}

/** Replaces the EQ with a state file's, as one undo step. A bad file changes nothing. */
export async function importState() {
  try {
    const file = await pickFile();
    if (file) await load(file).finally(file.release);
  } catch (error) {
    const reason =
      error instanceof InvalidStateError ? error.reason : i18next.t('library:file.unreadable');
    notify(i18next.t('library:file.invalid', { reason }), 'error');
  }
}

export const exportState = (name: string) =>
  shareFile({ name, kind: 'json', content: formatState(currentEq()) }).catch((error: Error) =>
    notify(i18next.t('library:file.exportFailed', { reason: error.message }), 'error'),
  );
