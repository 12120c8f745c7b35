import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';
import { Tappable } from '../../components/tappable';

/** Tiles share the bar's spare width, up to 40 points each. */
export const tileWidth = (least: number) => ({ flexGrow: 1, width: least, maxWidth: least + 40 });

interface BarTileProps {
  /** What a screen reader calls it: the caption and the value, in full. */
  label: string;
  caption: ReactNode;
  /** Draws the eye to the tile. */
  outlined?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A button of the band bar: a value under its caption. */
export function BarTile({ label, caption, outlined, onPress, children }: BarTileProps) {
  return (
    <TextGrowth value={1}>
      <Tappable aria-label={label} onPress={onPress}>
        <View
          className={`absolute inset-x-px inset-y-0.5 items-center justify-end rounded-lg border bg-raised pb-1 web:[contain:strict] ${outlined ? 'border-key' : 'border-edge'}`}
        >
          {children}
        </View>
      </Tappable>
      {/* Outside the button, whose name has to contain all the text inside it. */}
      <View
        pointerEvents="none"
        className="absolute inset-x-0 top-1.5 h-4 items-center web:[contain:strict]"
      >
        {caption}
      </View>
    </TextGrowth>
  );
}

export function TileCaption({ children }: { children: string }) {
  return (
    <Label aria-hidden size="axis" tone="muted" numberOfLines={1}>
      {children}
    </Label>
  );
}
