import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import analysis from './en/analysis.json';
import bars from './en/bars.json';
import chords from './en/chords.json';
import common from './en/common.json';
import gestures from './en/gestures.json';
import graph from './en/graph.json';
import library from './en/library.json';
import notes from './en/notes.json';
import meters from './en/meters.json';
import panels from './en/panels.json';
import player from './en/player.json';
import plot from './en/plot.json';
import second from './en/second.json';
import seek from './en/seek.json';
import starts from './en/starts.json';

const en = {
  analysis,
  bars,
  chords,
  common,
  gestures,
  graph,
  library,
  meters,
  notes,
  panels,
  player,
  plot,
  second,
  seek,
  starts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React shows strings as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
});
