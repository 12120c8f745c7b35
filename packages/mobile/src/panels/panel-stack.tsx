import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { shieldLastTap } from '../components/tap-shield';
import { setPanelInView, useViewStore, type PanelName } from '../stores/view/view-store';
import type { Size } from '../theme/device';
import { BandEditor } from './band/band-editor';
import { BandStepper } from './band/band-stepper';
import { KeyPanel } from './key/key-panel';
import { MasterPanel } from './master/master-panel';
import { Panel } from './panel';

const CONTENTS = {
  band: { tools: <BandStepper />, children: <BandEditor /> },
  key: { children: <KeyPanel /> },
  master: { children: <MasterPanel /> },
};

/** A panel is in view if this much of it shows: more than its header. */
const IN_VIEW_HEIGHT = 120;
const TWO_COLUMNS_WIDTH = 680;

/** The open panels, newest first, in one scroll view. With no `size` the stack is out of view. */
export function PanelStack({ size }: { size?: Size }) {
  const openPanels = useViewStore((view) => view.openPanels);
  const names = openPanels.filter((name) => name !== 'keyboard').reverse();
  const scroller = useRef<ScrollView>(null);
  const [atTop, setAtTop] = useState(true);
  const scrolled = useRef(0);
  const contentHeight = useRef(0);
  const heights = useRef<Partial<Record<PanelName, number>>>({}).current;
  const columns = names.length > 1 && size && size.width >= TWO_COLUMNS_WIDTH ? 2 : 1;

  function reportView() {
    let rowTop = -scrolled.current;
    for (let first = 0; first < names.length; first += columns) {
      const row = names.slice(first, first + columns);
      for (const name of row) {
        const bottom = Math.min(rowTop + (heights[name] ?? Infinity), size?.height ?? 0);
        setPanelInView(name, bottom - Math.max(0, rowTop) >= IN_VIEW_HEIGHT);
      }
      rowTop += Math.max(...row.map((name) => heights[name] ?? Infinity));
    }
  }

  useEffect(() => {
    scrolled.current = 0;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [openPanels]);
  useEffect(reportView);

  const measure = (name: PanelName, { height }: LayoutRectangle) => {
    if (height > 0) heights[name] = height;
    reportView();
  };

  return (
    <ScrollView
      ref={scroller}
      testID="panel-stack"
      className="flex-1 border-y border-edge bg-screen"
      contentContainerClassName="flex-row flex-wrap items-start pb-2"
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onContentSizeChange={(_width, height) => {
        // Content that shrinks pulls the stack back, and other controls under the finger.
        if (height < contentHeight.current && scrolled.current > 0) shieldLastTap();
        contentHeight.current = height;
      }}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
        setAtTop(scrolled.current < 1);
        reportView();
      }}
    >
      {names.map((name) => (
        <View
          key={name}
          style={{ width: `${100 / columns}%` }}
          onLayout={({ nativeEvent }) => measure(name, nativeEvent.layout)}
        >
          <Panel name={name} bodySwipes={atTop} {...CONTENTS[name]} />
        </View>
      ))}
    </ScrollView>
  );
}
