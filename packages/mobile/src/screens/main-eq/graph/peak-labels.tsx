import {
  describePitch,
  distance,
  formatHz,
  PEAK_LABEL_SIZE,
  peakLabels,
  REACH,
  visibleHandles,
  type PeakLabel,
} from '@musical-eq/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';
import { Tappable } from '../../../components/tappable';
import { createBand } from '../../../stores/band-actions';
import { useEqStore, useScale } from '../../../stores/eq-store';
import { useGraphStore } from '../../../stores/graph-store';
import { useViewStore } from '../../../stores/view-store';
import { roleText } from './band-text';
import type { PlotProps } from './use-plot';

/** About a semitone wide. */
const NARROW_Q = 16;
const HALF = PEAK_LABEL_SIZE / 2;

function Peak({ plot, peak }: PlotProps & { peak: PeakLabel }) {
  const { t } = useTranslation('graph');
  const pitch = describePitch(peak.freqHz, useScale());
  const selectedIndex = useViewStore((view) => view.selectedIndex);
  const coversHandle = useEqStore(({ state }) =>
    visibleHandles(plot, state.bands, selectedIndex).some(
      (handle) => distance(handle, peak) < REACH + HALF / 2,
    ),
  );
  if (coversHandle) return null;

  const inKey = pitch.role !== 'outOfKey';
  const stemTop = peak.y + HALF / 2;
  return (
    <>
      <View
        pointerEvents="none"
        className={`absolute w-px ${inKey ? 'bg-key' : 'bg-muted'}`}
        style={{ left: peak.tip.x - 0.5, top: stemTop, height: Math.max(0, peak.tip.y - stemTop) }}
      />
      <Tappable
        aria-label={t('peak', {
          note: pitch.name,
          role: roleText(pitch),
          hz: formatHz(peak.freqHz),
        })}
        className="absolute items-center justify-center"
        style={{ left: peak.x - HALF, top: peak.y - HALF }}
        onPress={() => createBand({ freqHz: peak.freqHz, q: NARROW_Q })}
      >
        <View
          className={`rounded-full border px-2 py-0.5 ${inKey ? 'border-solid border-key bg-key' : 'border-dashed border-muted bg-card'}`}
        >
          <Label size="pill" tone={inKey ? 'on-key' : 'ink'}>
            {pitch.name}
          </Label>
        </View>
      </Tappable>
    </>
  );
}

/** The notes of a frozen spectrum's strongest peaks. A tap on one adds a narrow band there. */
export function PeakLabels({ plot }: PlotProps) {
  const frozen = useGraphStore((graph) => graph.frozen);
  const peaks = useMemo(() => (frozen ? peakLabels(frozen.after, plot) : []), [frozen, plot]);
  return peaks.map((peak) => <Peak key={peak.freqHz} plot={plot} peak={peak} />);
}
