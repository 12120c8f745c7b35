import { findBand, resonatorRingRange, resonatorRingSec, setRingTime } from '@musical-eq/core';
import { useHeard } from '../../stores/listening/heard-state';
import { ValueRow } from '../parts/value-row';

/** The ring time of one resonator, in seconds. Give it a new key for another. */
export function RingRow({ index }: { index: number }) {
  const freqHz = useHeard((state) => findBand(state, index)?.freqHz);
  return (
    <ValueRow
      field="ringSec"
      range={freqHz ? resonatorRingRange(freqHz) : undefined}
      read={(state) => {
        const band = findBand(state, index);
        return band && resonatorRingSec(band);
      }}
      write={(eq, ringSec) => setRingTime(eq, index, ringSec)}
    />
  );
}
