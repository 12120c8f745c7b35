import {
  bandForPeak,
  bandOnPeak,
  describePitch,
  formatHz,
  formatSigned,
  momentPeaks,
  PEAK_LABEL_SIZE,
  placePeakLabels,
  songPeaks,
  visibleHandles,
  type NamedPeak,
} from '@musical-eq/core';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../../../components/label';
import { inputSummary, useAnalysisStore } from '../../../../stores/analysis/analysis-store';
import { createBand } from '../../../../stores/eq/band-actions';
import { heardState, useScale } from '../../../../stores/listening/heard-state';
import { useSpectrumStore } from '../../../../stores/listening/spectrum-store';
import { selectBand } from '../../../../stores/view/view-store';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import { pitchText, roleText } from '../bands/band-text';
import { Sliding } from '../drawn-view';
import { NameButtons } from '../touch/tap-areas';
import { useRestingBands, type PlotProps } from '../use-plot';

const widthOf = (text: string) => Math.max(PEAK_LABEL_SIZE, 18 + 6.5 * text.length);

/** The peaks that the frozen or the whole-song spectrum names, placed clear of the handles. */
export function usePeaks({ plot }: PlotProps) {
  const { t } = useTranslation('plot');
  const scale = useScale();
  const bands = useRestingBands();
  const primary = usePrimaryIndex();
  const { mode, frozen } = useSpectrumStore();
  const song = useAnalysisStore((analysis) => (mode === 'song' ? inputSummary(analysis) : null));

  return useMemo(() => {
    const levelsDb = frozen?.after ?? song?.spectrum;
    if (!levelsDb) return [];
    const peaks = song ? songPeaks(song, scale, plot) : momentPeaks(levelsDb, plot);
    const named = peaks.map(({ freqHz, ring }) => {
      const pitch = describePitch(freqHz, scale);
      const height = ring && t('ring', { db: formatSigned(ring.heightDb) });
      const text = height ? `${pitch.name} ${height}` : pitch.name;
      const spoken = {
        note: height ? `${pitchText(pitch)}, ${height}` : pitch.name,
        role: roleText(pitch),
        hz: formatHz(freqHz),
      };
      const label = t(bandOnPeak(bands, freqHz) ? 'selectAtPeak' : 'addAtPeak', spoken);
      return { freqHz, ring, text, label, inKey: pitch.role !== 'outOfKey', width: widthOf(text) };
    });
    return placePeakLabels(named, levelsDb, plot, visibleHandles(plot, bands, primary));
  }, [frozen, song, plot, bands, primary, scale, t]);
}

function goToPeak(peak: NamedPeak) {
  const band = bandOnPeak(heardState().bands, peak.freqHz);
  if (band) selectBand(band.index);
  else createBand(bandForPeak(peak));
}

/** The names, and plain lines to their peaks, which show on either tint. They lie under the nodes. */
export function PeakNames({ plot }: PlotProps) {
  const peaks = usePeaks({ plot });
  return (
    <Sliding plot={plot}>
      <TextGrowth value={1}>
        {peaks.map(({ freqHz, y, tip }) => (
          <Fragment key={freqHz}>
            <View
              className="absolute w-px bg-ink opacity-70"
              style={{ left: tip.x - 0.5, top: Math.min(y, tip.y), height: Math.abs(tip.y - y) }}
            />
            <View
              className="absolute h-[7px] w-[7px] rounded-full border border-well bg-ink"
              style={{ left: tip.x - 3.5, top: tip.y - 3.5 }}
            />
          </Fragment>
        ))}
        {peaks.map(({ freqHz, x, y, width, text, inKey }) => (
          <View
            key={freqHz}
            className="absolute items-center"
            style={{ left: x - width / 2, top: y - 11, width }}
          >
            <View
              className={`h-[22px] justify-center rounded-full border bg-card px-1.5 ${inKey ? 'border-solid border-key' : 'border-dashed border-off-key'}`}
            >
              <Label size="pill" numberOfLines={1} tone={inKey ? 'key' : 'off-key'}>
                {text}
              </Label>
            </View>
          </View>
        ))}
      </TextGrowth>
    </Sliding>
  );
}

/** A tap on a name adds a narrow band there, or selects the one that is there. */
export function PeakButtons({ plot }: PlotProps) {
  const areas = usePeaks({ plot }).map((peak) => ({
    ...peak,
    height: PEAK_LABEL_SIZE,
    onTap: () => goToPeak(peak),
  }));
  return <NameButtons areas={areas} />;
}
