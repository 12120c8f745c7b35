import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Slider } from '../../components/slider';
import { Tappable } from '../../components/tappable';
import { beginGesture, endGesture } from '../../stores/history/history';
import { textScale } from '../../theme/text-scale';
import { StateText } from './state-text';
import { useField, type FieldBinding } from './use-field';

/** In a box of its own, a changing number needs no new layout, and on a phone no render. */
const BOX = { width: '100%', textAlign: 'right' } as const;
const OWN_LAYOUT = 'web:h-[18px] web:whitespace-nowrap web:[contain:size_layout]';
/** Larger text than this gets no box: it takes the room it needs, under the name if it must. */
const BOXED_UP_TO_SCALE = 1.1;
/** Nor does a typed value with more characters than its box holds. */
const NARROW_BOX = { width: 'w-[76px]', characters: 10 };
const WIDE_BOX = { width: 'w-[156px]', characters: 22 };

/** One number of the state: a slider, and its value to tap and type. */
export function ValueRow({ marks, ...binding }: FieldBinding & { marks?: ReactNode }) {
  const { slider, buttonLabel, textIn, startTyping, dialog } = useField(binding);
  const box = binding.remark ? WIDE_BOX : NARROW_BOX;
  const boxed = textScale() <= BOXED_UP_TO_SCALE && slider.valueText.length <= box.characters;
  return (
    <>
      <Slider
        {...slider}
        marks={marks}
        tone={slider.range.tone && `${slider.range.tone}-fill`}
        onBegin={beginGesture}
        onEnd={endGesture}
        heading={(unlessDragged) => (
          <View
            pointerEvents="box-none"
            className={`-mb-[18px] flex-row justify-between gap-x-2 ${boxed ? '' : 'flex-wrap'}`}
          >
            <Label aria-hidden tone="muted" className={`shrink pt-1.5 ${boxed ? 'pb-[18px]' : ''}`}>
              {slider.label}
            </Label>
            <Tappable
              aria-label={buttonLabel}
              className={`ml-auto max-w-full items-end pb-[18px] pt-1.5 ${boxed ? box.width : ''}`}
              onPress={unlessDragged(startTyping)}
            >
              <StateText
                size="value"
                tone={slider.range.tone}
                of={textIn}
                {...(boxed && { box: BOX, className: OWN_LAYOUT })}
              />
            </Tappable>
          </View>
        )}
      />
      {dialog}
    </>
  );
}
