import {
  blendViews,
  closeSpan,
  findBand,
  FULL_VIEW,
  hzToOctave,
  isZoomed,
  octaveAt,
  viewAround,
  type Viewport,
} from '@musical-eq/core';
import { AccessibilityInfo, Dimensions, Easing } from 'react-native';
import { eachFrame } from '../../services/frame-loop';
import { isPhone } from '../../theme/device';
import { TOUCH } from '../../theme/theme';
import { changeGraph, currentPlot, useGraphStore } from './graph-store';
import { heardState } from '../listening/heard-state';
import { useViewStore } from './view-store';
import { primaryIndex } from './selected-bands';

const GLIDE_MS = 220;
const ease = Easing.out(Easing.cubic);

let glide: { to: Viewport; stop: () => void } | null = null;
let fingersOnGraph = 0;
/** A view that was pinched by hand and then toggled away; a tap in the same place brings it back. */
let pinched: { viewport: Viewport; x: number } | null = null;

const destination = () => glide?.to ?? useGraphStore.getState().viewport;

function fitLayout() {
  const zoomLayout = isZoomed(destination());
  if (fingersOnGraph > 0 || zoomLayout === useGraphStore.getState().zoomLayout) return;
  changeGraph({ zoomLayout });
  const { openPanels, shelvedPanels } = useViewStore.getState();
  const panels = [...new Set([...shelvedPanels, ...openPanels])];
  if (panels.length === 0) return;
  useViewStore.setState(
    zoomLayout && isPhone(Dimensions.get('window'))
      ? { openPanels: [], shelvedPanels: panels }
      : { openPanels: panels, shelvedPanels: [] },
  );
}

export function setViewport(viewport: Viewport) {
  glide?.stop();
  glide = null;
  changeGraph(fingersOnGraph > 0 ? { viewport } : { viewport, restingViewport: viewport });
  fitLayout();
}

export const restView = () => changeGraph({ restingViewport: useGraphStore.getState().viewport });

/** While a finger is on the graph, nothing may move it or change its size. */
export function holdLayout(): () => void {
  if (glide) setViewport(glide.to);
  fingersOnGraph++;
  return () => {
    fingersOnGraph--;
    restView();
    fitLayout();
  };
}

function glideTo(to: Viewport) {
  const from = useGraphStore.getState().viewport;
  let passedMs = 0;
  glide?.stop();
  glide = {
    to,
    stop: eachFrame((elapsedMs) => {
      passedMs += elapsedMs;
      if (passedMs >= GLIDE_MS) setViewport(to);
      else changeGraph({ viewport: blendViews(from, to, ease(passedMs / GLIDE_MS)) });
    }),
  };
  fitLayout();
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
    if (reduced && glide?.to === to) setViewport(to);
  });
}

/** Two octaves with the frequency at `x` kept in place, or else around the selected band. */
export function closeView(x?: number): Viewport {
  const plot = currentPlot();
  const span = closeSpan(plot.width);
  if (x !== undefined) return viewAround(octaveAt(plot, x), x / plot.width, span);
  const band = findBand(heardState(), primaryIndex());
  return viewAround(band ? hzToOctave(band.freqHz) : FULL_VIEW.span / 2, 0.5, span);
}

export const zoomIn = (x?: number) => glideTo(closeView(x));

export function toggleZoom(x?: number) {
  const viewport = destination();
  const earlier = pinched;
  pinched = null;
  if (isZoomed(viewport)) {
    if (x !== undefined && viewport.span !== closeView().span) pinched = { viewport, x };
    glideTo(FULL_VIEW);
  } else if (earlier && x !== undefined && Math.abs(x - earlier.x) < TOUCH) {
    glideTo(earlier.viewport);
  } else {
    zoomIn(x);
  }
}
