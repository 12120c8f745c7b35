import { View } from 'react-native';
import { TextGrowth } from '../../components/label';
import { SafeScreen } from '../../components/safe-screen';
import { TransportBar } from '../../components/transport/transport-bar';
import { PanelStack } from '../../panels/panel-stack';
import { ControlRows } from './bars/control-rows';
import { Toolbar } from './bars/toolbar';
import { EqGraph } from './graph/eq-graph';
import { useLayout } from './use-layout';
import { usePhoneZoom } from './use-phone-zoom';

/** The bars have fixed heights, so that the graph's size never depends on what they show. */
const BAR_TEXT_GROWTH = 1.2;

export function MainEqScreen() {
  const layout = useLayout();
  const { dock, transport, rowsSpanDock } = layout;
  usePhoneZoom();

  return (
    <SafeScreen>
      <TextGrowth value={BAR_TEXT_GROWTH}>
        <Toolbar layout={layout} />
        <View className={`flex-1 ${dock?.side ? 'flex-row' : 'flex-col'}`}>
          <View className="flex-1">
            <EqGraph />
            {!rowsSpanDock && <ControlRows layout={layout} />}
          </View>
          {dock && (
            <View style={dock.side ? { width: dock.size } : { height: dock.size }}>
              <TextGrowth value={2}>
                <PanelStack />
              </TextGrowth>
            </View>
          )}
        </View>
        {rowsSpanDock && <ControlRows layout={layout} />}
      </TextGrowth>
      {transport && <TransportBar wide={transport === 'wide'} />}
    </SafeScreen>
  );
}
