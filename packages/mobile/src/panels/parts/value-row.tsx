import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Slider } from '../../components/slider';
import { Tappable } from '../../components/tappable';
import { beginGesture, endGesture } from '../../stores/history';
import { StateText } from './state-text';
import { useField, type FieldBinding } from './use-field';

/** In a box of its own, a changing number does not make the browser lay the panel out again. */
const OWN_LAYOUT =
  'text-right web:absolute web:right-0 web:top-1.5 web:h-[18px] web:w-full web:whitespace-nowrap web:[contain:size_layout]';

/** One number of the state: a slider, and its value to tap and type. */
export function ValueRow({ marks, ...binding }: FieldBinding & { marks?: ReactNode }) {
  const { slider, buttonLabel, textIn, startTyping, dialog } = useField(binding);
  return (
    <>
      <Slider
        {...slider}
        marks={marks}
        onBegin={beginGesture}
        onEnd={endGesture}
        heading={(unlessDragged) => (
          <View pointerEvents="box-none" className="-mb-[18px] flex-row justify-between gap-2">
            <Label aria-hidden tone="muted" className="shrink pb-[18px] pt-1.5">
              {slider.label}
            </Label>
            <Tappable
              aria-label={buttonLabel}
              className={`max-w-[70%] items-end pb-[18px] pt-1.5 ${binding.remark ? 'web:w-[144px]' : 'web:w-[72px]'}`}
              onPress={unlessDragged(startTyping)}
            >
              <StateText size="value" className={OWN_LAYOUT} of={textIn} />
            </Tappable>
          </View>
        )}
      />
      {dialog}
    </>
  );
}
