import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useViewStore } from '../stores/view-store';
import { BandEditor } from './band/band-editor';
import { BandStepper } from './band/band-stepper';
import { KeyPanel } from './key/key-panel';
import { MasterPanel } from './master/master-panel';
import { Panel } from './panel';
import { useBackToClose } from './use-back-to-close';

const CONTENTS = {
  band: { tools: <BandStepper />, children: <BandEditor /> },
  key: { children: <KeyPanel /> },
  master: { children: <MasterPanel /> },
};

/** The open panels, newest on top, in one scroll view that fills its box. */
export function PanelStack() {
  const openPanels = useViewStore((view) => view.openPanels);
  const scroller = useRef<ScrollView>(null);
  const [atTop, setAtTop] = useState(true);
  useBackToClose();

  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [openPanels]);

  return (
    <ScrollView
      ref={scroller}
      testID="panel-stack"
      className="flex-1 bg-screen"
      contentContainerClassName="pb-3"
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < 1)}
    >
      {[...openPanels].reverse().map((name) => (
        <Panel key={name} name={name} bodySwipes={atTop} {...CONTENTS[name]} />
      ))}
    </ScrollView>
  );
}
