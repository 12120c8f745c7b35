import { activeScale, findBand, type PluginState } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { shieldLastTap } from '../../components/tap-shield';
import { Tappable } from '../../components/tappable';
import { createBand } from '../../stores/eq/band-actions';
import { useHeard } from '../../stores/listening/heard-state';
import { openPanel } from '../../stores/view/view-store';
import { usePrimaryIndex, useSelectedIndices } from '../../stores/view/selected-bands';
import { amountBinding } from './amount';
import {
  AddBandPill,
  BandBadge,
  ChannelChoice,
  DeleteButton,
  DuplicateButton,
  PowerButton,
  SoloButton,
} from './band-buttons';
import { bindBand, nearestNote, type BandProps, type BandsProps } from './band-state';
import { FollowsButton, TypeButton } from './bar-choices';
import {
  BAR_FIELDS,
  BAR_WIDTHS,
  fitting,
  ITEMS_OF_SEVERAL,
  itemsOfBand,
  type BandBarItem,
} from './bar-items';
import { BarValue } from './bar-value';

const PADDING = 2;

interface Fit {
  shows: (item: BandBarItem) => boolean;
}

/** The selection in one row: one band's type and values, or what several bands can share. */
export function BandBar({ width }: { width: number }) {
  const { t } = useTranslation('panels');
  const index = usePrimaryIndex();
  const indices = useSelectedIndices();
  const items = useHeard(
    useShallow((state) => {
      const band = findBand(state, index);
      if (!band) return [];
      return fitting(
        indices.length > 1 ? ITEMS_OF_SEVERAL : itemsOfBand(band),
        width - 2 * PADDING,
      );
    }),
  );
  const shows: Fit['shows'] = (item) => items.includes(item);
  return (
    <View
      role="group"
      aria-label={index === null ? t('band.bar') : t('band.barOf', { number: index + 1 })}
      className="flex-1 flex-row items-center"
      style={{ paddingHorizontal: PADDING }}
    >
      <View className="flex-1 flex-row items-center">
        {index === null ? (
          <View className="px-1">
            <AddBandPill />
          </View>
        ) : indices.length > 1 ? (
          <SeveralBands indices={indices} />
        ) : (
          <OneBand key={index} index={index} shows={shows} />
        )}
      </View>
      {shows('duplicate') && <DuplicateButton indices={indices} />}
      {shows('power') && <PowerButton indices={indices} />}
      {shows('add') && (
        <IconButton icon="plus" label={t('band.add')} onPress={() => createBand()} />
      )}
      {shows('solo') && <SoloButton indices={indices} />}
      {shows('delete') && <DeleteButton indices={indices} />}
    </View>
  );
}

function Amount({ indices }: BandsProps) {
  const { t } = useTranslation('gestures');
  return (
    <BarValue
      key={indices.join()}
      binding={amountBinding(indices)}
      caption={t('amount')}
      withUnit
      leastWidth={BAR_WIDTHS.amount}
    />
  );
}

/** Amount comes last, so that a drag to its left has room. */
function SeveralBands({ indices }: BandsProps) {
  const { t } = useTranslation('bars');
  return (
    <>
      <Label size="pill" className="px-0.5 text-center" style={{ width: BAR_WIDTHS.count }}>
        {t('selected', { count: indices.length })}
      </Label>
      <View className="shrink pr-1">
        <ChannelChoice indices={indices} />
      </View>
      <Amount indices={indices} />
    </>
  );
}

function OneBand({ index, shows }: BandProps & Fit) {
  const { t } = useTranslation(['panels', 'bars']);
  const noteIn = (state: PluginState) => {
    const band = findBand(state, index);
    return band ? nearestNote(band.freqHz, activeScale(state)) : '';
  };
  const captionOf = (field: (typeof BAR_FIELDS)[number]) => {
    if (field === 'freqHz') return noteIn;
    return t(`bars:values.${field === 'inKeyGainDb' && shows('offChordGainDb') ? 'chord' : field}`);
  };
  return (
    <>
      {shows('number') && (
        <Tappable
          aria-label={t('band.edit', { number: index + 1 })}
          className="items-center justify-center"
          onPress={() => {
            // On a phone the editor takes the bar's place.
            shieldLastTap();
            openPanel('band');
          }}
        >
          <BandBadge index={index} />
        </Tappable>
      )}
      <TypeButton index={index} named={shows('typeName')} />
      {shows('follows') && <FollowsButton index={index} />}
      {BAR_FIELDS.filter(shows).map((field) => (
        <BarValue
          key={field}
          binding={bindBand(index, field)}
          caption={captionOf(field)}
          withUnit={field === 'freqHz' || (shows('units') && field !== 'slopeDbOct')}
          leastWidth={BAR_WIDTHS[field]}
        />
      ))}
      {shows('amount') && <Amount indices={[index]} />}
    </>
  );
}
