import { chordName, formatValue, roundTo, type Scale } from '@musical-eq/core';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { adjustableProps } from '../../components/adjustable';
import { Label } from '../../components/label';
import { OWN_LAYER, useSetterRef } from '../../components/direct/direct';
import { DirectPlace, type Placement } from '../../components/direct/direct-place';
import { notePressIn, noteTap } from '../../components/tap-shield';
import { touchlessButton } from '../../components/touchless-button';
import { useRedraw } from '../../hooks/use-redraw';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { yielding } from '../../services/frame-throttle';
import { areSameNotes } from '../../stores/listening/held-notes';
import { useListeningStore } from '../../stores/listening/listening-store';
import { chooseChords } from '../../stores/song/chord-actions';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { TOUCH } from '../../theme/theme';
import { ChordFace, chordTexts, keyDuring } from './chord-face';
import type { TappedChord } from './chord-sheet';
import { boundaryRange, moveBoundary } from './corrections';
import { HeldChord } from './held-chord';
import { cellAt, secAt, type Cell } from './lane-layout';
import { useLaneView } from './use-lane-view';

const STEP_SEC = 0.05;
const timeText = (atSec: number) => formatValue(roundTo(atSec, 2), 'clock');

interface ChordStripProps {
  cells: Cell[];
  width: number;
  onOpen: (chord: TappedChord) => void;
}

/** Only the chords in and near the view exist, as plain views that one transform slides. */
export function ChordStrip({ cells: playedCells, width, onOpen }: ChordStripProps) {
  const { t } = useTranslation('chords');
  const harmony = useSongHarmony((whole) => whole);
  const surface = useRef<View>(null);
  const { view, strip, gesture } = useLaneView(playedCells, width, (spans, index, finger) => {
    // As for a button, so that the second half of a double tap doesn't reach the sheet.
    const box = surface.current?.getBoundingClientRect();
    notePressIn(box && { x: box.left + finger.x, y: box.top + finger.y, timeMs: Date.now() });
    noteTap();
    onOpen({ spans, index });
  });
  const { cells, current, scroll, boundary } = view;
  const open = useCallback((index: number) => onOpen({ spans: cells, index }), [cells, onOpen]);
  const heldInstead = useListeningStore(({ heldNotes }) =>
    heldNotes?.length && !areSameNotes(heldNotes, cells[current].notes) ? heldNotes : null,
  );

  const [first, last] = [-0.5, 1.5].map((share) => cellAt(cells, 'left', scroll + share * width));
  const origin = cells[first].left;
  const startOf = (index: number) =>
    index === boundary?.index ? boundary.x : (cells.at(index)?.left ?? cells[index - 1].right);

  function grip(end: 'start' | 'end', index: number) {
    if (index === 0 || index === cells.length) return null;
    const name = chordName(cells[current].notes, keyDuring(harmony, cells[current]));
    return (
      <View
        className="absolute inset-y-0 w-touch items-center justify-center web:cursor-ew-resize"
        style={{ left: startOf(index) - origin - TOUCH / 2 }}
        {...adjustableProps({
          label: t(end, { name }),
          value: cells[index].fromSec,
          valueText: timeText(cells[index].fromSec),
          range: { ...boundaryRange(cells, index), step: STEP_SEC },
          onChange: (atSec) => chooseChords(moveBoundary(cells, index, atSec)),
        })}
      >
        <View className="h-6 w-2 rounded-full border-2 border-screen bg-chosen" />
      </View>
    );
  }

  return (
    <>
      <GestureDetector gesture={gesture} enableContextMenu={false}>
        <View ref={surface} collapsable={false} className="flex-1 bg-screen">
          <DirectPlace
            ref={strip}
            style={[styles.strip, { left: origin, width: cells[last].right - origin }]}
          >
            {cells.slice(first, last + 1).map((cell, at) => (
              <LaneChord
                key={first + at}
                index={first + at}
                notes={cell.notes}
                fromSec={cell.fromSec}
                scale={keyDuring(harmony, cell)}
                width={startOf(first + at + 1) - startOf(first + at)}
                isLit={first + at === current && !heldInstead}
                isInView={cell.right > scroll && cell.left < scroll + width}
                onOpen={open}
              />
            ))}
            {boundary ? (
              <View
                className="absolute inset-y-0 w-20 items-center justify-center"
                style={{ left: boundary.x - origin - 40 }}
              >
                <View className="absolute inset-y-0 w-0.5 bg-chosen" />
                <View className="rounded-full bg-chosen px-1.5 py-0.5">
                  <Label size="pill" tone="on-chosen">
                    {timeText(secAt(cells, boundary.x))}
                  </Label>
                </View>
              </View>
            ) : (
              <>
                <Progress cell={cells[current]} origin={origin} isLit={!heldInstead} />
                {grip('start', current)}
                {grip('end', current + 1)}
              </>
            )}
          </DirectPlace>
        </View>
      </GestureDetector>
      {heldInstead && <HeldChord notes={heldInstead} />}
    </>
  );
}

interface LaneChordProps extends Pick<Cell, 'notes' | 'fromSec'> {
  index: number;
  scale: Scale;
  width: number;
  isLit: boolean;
  isInView: boolean;
  onOpen: (index: number) => void;
}

const LaneChord = memo(function LaneChord(props: LaneChordProps) {
  const { index, notes, fromSec, scale, width, isLit, isInView, onOpen } = props;
  const { t } = useTranslation('chords');
  const texts = { ...chordTexts(notes, scale), time: timeText(fromSec) };
  const access = isInView
    ? touchlessButton(t(isLit ? 'sounding' : 'chord', texts), () => onOpen(index))
    : { 'aria-hidden': true };
  return (
    <View {...access} className="p-0.5" style={{ width }}>
      <ChordFace notes={notes} scale={scale} isLit={isLit} />
    </View>
  );
});

const onPlayheadMoved = yielding(onPlayhead);
const PROGRESS_INSET = 9;

/** A line that grows along the sounding chord, so the next one can be seen coming. */
function Progress({ cell, origin, isLit }: { cell: Cell; origin: number; isLit: boolean }) {
  const place = useSetterRef<Placement>();
  const width = cell.right - cell.left - 2 * PROGRESS_INSET;
  useRedraw(onPlayheadMoved, () => {
    const played = (playheadSec() - cell.fromSec) / (cell.toSec - cell.fromSec);
    const length = played > 0 && played <= 1 ? Math.round(played * width) : 0;
    place.current?.({ x: (length - width) / 2, y: 0, scaleX: length / width });
  });
  const box = { left: cell.left - origin + PROGRESS_INSET, width };
  return (
    <DirectPlace ref={place} pointerEvents="none" style={[styles.progress, box]}>
      <View
        className={`flex-1 opacity-50 ${isLit && cell.notes.length > 0 ? 'bg-on-key' : 'bg-ink'}`}
      />
    </DirectPlace>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', ...OWN_LAYER },
  progress: { position: 'absolute', bottom: 3, height: 2, ...OWN_LAYER },
});
