import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { BOXED_TEXT_GROWTH, TextGrowth } from '../../components/label';
import { OWN_LAYER } from '../../components/direct/direct';
import { usePlayerParts } from '../../components/player-parts';
import { SafeScreen } from '../../components/safe-screen';
import { BandBar } from '../../panels/band/band-bar';
import { KeyboardPanel } from '../../panels/keyboard-panel';
import { PanelStack } from '../../panels/panel-stack';
import { useBackToClose } from '../../panels/use-back-to-close';
import { useViewStore } from '../../stores/view/view-store';
import type { Size } from '../../theme/device';
import { ButtonBar } from './bars/button-bar';
import { ToolsTray } from './bars/tools-tray';
import type { Box } from './boxes';
import { GraphMessages } from './graph-messages';
import { EqGraph } from './graph/eq-graph';
import { useLayout } from './use-layout';
import { usePhoneZoom } from './use-phone-zoom';

const WIDE_TRANSPORT = 640;
const NOWHERE = { left: 0, top: 0, width: 0, height: 0, overflow: 'hidden' } as const;

/** Laid out by its own size and not the window's, since a plugin's host gives it any box. */
export function MainEqScreen() {
  const [room, setRoom] = useState<Size | null>(null);
  usePhoneZoom();
  useBackToClose();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another has no size on the web.
    if (layout.width > 0) setRoom({ width: layout.width, height: layout.height });
  }

  return (
    <SafeScreen>
      <View
        testID="main-screen"
        className="flex-1 overflow-hidden web:!overflow-clip"
        onLayout={measure}
      >
        <TextGrowth value={BOXED_TEXT_GROWTH}>{room && <Parts room={room} />}</TextGrowth>
      </View>
    </SafeScreen>
  );
}

/** Every layout has the same tree, so rotation keeps each part's dialog and its text. */
function Parts({ room }: { room: Size }) {
  const layout = useLayout(room);
  const { Transport, ChordLane, SecondTrackRow } = usePlayerParts();
  const keyboardOpen = useViewStore((view) => view.openPanels.includes('keyboard'));
  const { toolbar, tabs, graph, chordLane, secondTrack, bandBar, panels, keyboard, transport } =
    layout;
  return (
    <>
      <Place box={toolbar.box}>
        <ButtonBar bar={toolbar} layout={layout} />
      </Place>
      <Place box={graph}>
        <EqGraph stripHeight={layout.stripHeight} />
        <GraphMessages layout={layout} />
      </Place>
      <Place box={chordLane}>{chordLane && ChordLane && <ChordLane />}</Place>
      <Place box={secondTrack}>{secondTrack && SecondTrackRow && <SecondTrackRow />}</Place>
      <Place box={bandBar}>
        <BandBar width={bandBar?.width ?? room.width} />
      </Place>
      <TextGrowth value={2}>
        <Place box={panels}>
          <PanelStack size={panels} />
        </Place>
      </TextGrowth>
      <Place box={keyboard}>{keyboardOpen && <KeyboardPanel inView={!!keyboard} />}</Place>
      <Place box={tabs.box}>
        <ButtonBar bar={tabs} layout={layout} />
      </Place>
      <ToolsTray layout={layout} />
      <Place box={transport}>
        {Transport && <Transport wide={(transport?.width ?? 0) >= WIDE_TRANSPORT} />}
      </Place>
    </>
  );
}

/** In a layer of its own, a part that holds still costs a browser less in each frame of a drag. */
function Place({ box, children }: { box?: Box; children: ReactNode }) {
  return (
    <View
      aria-hidden={!box}
      className={`absolute web:[contain:size_layout] ${box ? '' : 'web:hidden'}`}
      style={[box ?? NOWHERE, OWN_LAYER]}
    >
      {children}
    </View>
  );
}
