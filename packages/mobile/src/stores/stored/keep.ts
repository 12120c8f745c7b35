import i18next from 'i18next';
import { keepStored, type KeptValue, type Problem } from '../../services/storage';
import { notify, useUnsavedStore } from '../view/notice-store';

/** `what` is the data's name in the message, as in "Your saved presets could not be read". */
export const reportProblem = (what: string) => (problem: Problem) =>
  notify(i18next.t(`library:storage.${problem}`, { what }), 'error');

/** Keeps a part of a store under a key, and tells the user what goes wrong. */
export const keep = <S, T>(what: string, kept: Omit<KeptValue<S, T>, 'report'>) =>
  keepStored({
    ...kept,
    report: reportProblem(what),
    showUnsaved: (unsaved) => useUnsavedStore.setState({ [kept.key]: unsaved }),
  });
