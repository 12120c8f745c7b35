import {
  describePitch,
  formatHz,
  handleNear,
  PEAK_LABEL_SIZE,
  peakLabels,
  visibleHandles,
  type Plot,
  type SpectrumFrame,
} from '@musical-eq/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';
import { Tappable } from '../../../components/tappable';
import { useSettled } from '../../../hooks/use-settled';
import { createBand } from '../../../stores/band-actions';
import { useHeard, useScale } from '../../../stores/heard-state';
import { useViewStore } from '../../../stores/view-store';
import { roleText } from './band-text';
import { graphPort } from './graph-port';

interface PeaksProps {
  plot: Plot;
  frozen: SpectrumFrame;
}

/** About a semitone wide. */
const NARROW_Q = 16;
const HALF = PEAK_LABEL_SIZE / 2;

/** Labels find places clear of the handles and keep them. One hides while a handle rests on it. */
function usePeaks({ plot, frozen }: PeaksProps) {
  const scale = useScale();
  const bands = useSettled(useHeard((state) => state.bands));
  const selectedIndex = useViewStore((view) => view.selection.primary);
  const placed = useMemo(() => {
    const scene = graphPort.scene();
    return peakLabels(
      frozen.after,
      plot,
      visibleHandles(plot, scene.bands, scene.selection.primary),
    );
  }, [frozen, plot]);
  return useMemo(() => {
    const handles = visibleHandles(plot, bands, selectedIndex);
    return placed
      .filter((peak) => !handleNear(handles, peak, null, 1.5 * HALF))
      .map((peak) => {
        const pitch = describePitch(peak.freqHz, scale);
        return { ...peak, pitch, inKey: pitch.role !== 'outOfKey' };
      });
  }, [placed, plot, bands, selectedIndex, scale]);
}

/** The lines from the labels to their peaks. They lie under the nodes; the labels lie over them. */
export function PeakStems(props: PeaksProps) {
  const peaks = usePeaks(props);
  return useMemo(
    () =>
      peaks.map(({ freqHz, y, tip, inKey }) => (
        <View
          key={freqHz}
          pointerEvents="none"
          className={`absolute w-px ${inKey ? 'bg-key' : 'bg-muted'}`}
          style={{ left: tip.x - 0.5, top: Math.min(y, tip.y), height: Math.abs(tip.y - y) }}
        />
      )),
    [peaks],
  );
}

/** The notes of a frozen spectrum's strongest peaks. A tap on one adds a narrow band there. */
export function PeakLabels(props: PeaksProps) {
  const { t } = useTranslation('graph');
  const peaks = usePeaks(props);
  return useMemo(
    () =>
      peaks.map(({ freqHz, x, y, pitch, inKey }) => (
        <Tappable
          key={freqHz}
          aria-label={t('peak', { note: pitch.name, role: roleText(pitch), hz: formatHz(freqHz) })}
          // On Android the graph gets the touches on a view with no background. A radius makes one.
          className="absolute items-center justify-center rounded-sm"
          style={{ left: x - HALF, top: y - HALF }}
          onPress={() => createBand({ freqHz, q: NARROW_Q })}
        >
          <View
            className={`rounded-full border px-2 py-0.5 ${inKey ? 'border-solid border-key bg-key' : 'border-dashed border-muted bg-card'}`}
          >
            <Label size="pill" tone={inKey ? 'on-key' : 'ink'}>
              {pitch.name}
            </Label>
          </View>
        </Tappable>
      )),
    [peaks, t],
  );
}
