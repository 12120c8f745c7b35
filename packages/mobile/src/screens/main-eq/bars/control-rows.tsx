import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlayButton } from '../../../components/transport/play-button';
import { BandBar } from '../../../panels/band/band-bar';
import type { BarItem, Layout } from '../plan-layout';
import { GraphTools, ZoomButton } from './graph-tools';
import { KeyChip, PanelToggles } from './panel-toggles';

export function ControlRows({ layout }: { layout: Layout }) {
  const control = (item: BarItem, row: BarItem[]): ReactElement | undefined =>
    ({
      play: <PlayButton key={item} />,
      band: <BandBar key={item} />,
      tools: <GraphTools key={item} roomy={layout.roomyTools} fills={!row.includes('band')} />,
      key: (
        <View key={item} className="flex-1 flex-row">
          <KeyChip />
        </View>
      ),
      panels: <PanelToggles key={item} />,
      zoom: <ZoomButton key={item} />,
    })[item as string];

  return layout.rows.map((row) => (
    <View
      key={row.includes('band') ? 'band' : row[0]}
      className="h-touch flex-row items-center px-1"
    >
      {row.map((item) => control(item, row))}
    </View>
  ));
}
