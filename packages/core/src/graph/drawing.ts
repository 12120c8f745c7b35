import { isHarmonic } from '../state/band-traits';
import type { Band, Channel, Scale } from '../state/types';
import { areaPath, envelopePaths, tracePath } from './paths';
import type { Plot } from './plot';
import type { Samples } from './sampling';
import { createCurveSum } from './curve-sum';

/** A path is empty when there is nothing to show. */
export interface CurveDrawing {
  /** The response of the mid channel, which is the whole response unless `side` is there too. */
  mid: string;
  side: string;
  /** The selected band's own shape, closed against 0 dB. */
  shape: string;
  /** A selected harmonic band's envelopes. */
  inKey: string;
  outOfKey: string;
}

/** Gives a function that turns bands into the graph's paths: all the work of one drag step. */
export function createCurveDrawer() {
  const sums = { mid: createCurveSum(), side: createCurveSum(), shape: createCurveSum() };

  return (
    bands: Band[],
    selected: Band | undefined,
    scale: Scale,
    samples: Samples,
    plot: Plot,
  ): CurveDrawing => {
    const heard = bands.filter((band) => band.enabled);
    const but = (channel: Channel) => heard.filter((band) => band.channel !== channel);
    const draw = (name: keyof typeof sums, these: Band[]) =>
      tracePath(sums[name](these, scale, samples), plot);

    const mid = draw('mid', but('side'));
    const side = heard.every((band) => band.channel === 'stereo') ? mid : draw('side', but('mid'));
    return {
      mid,
      side: side === mid ? '' : side,
      shape: selected ? areaPath(draw('shape', [selected]), plot, plot.height / 2) : '',
      ...(selected && isHarmonic(selected.type)
        ? envelopePaths(selected, plot)
        : { inKey: '', outOfKey: '' }),
    };
  };
}
