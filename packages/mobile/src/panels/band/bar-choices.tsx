import { FOLLOWS } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Label } from '../../components/label';
import { Picker } from '../parts/picker';
import { editBands, useBand, type BandProps } from './band-state';
import { BAR_WIDTHS } from './bar-items';
import { BarTile, TileCaption, tileWidth } from './bar-tile';
import { useHarmonicHint } from './harmonic-hint';
import { TypeGlyph } from './type-glyph';
import { TypePicker } from './type-picker';

const NAMED_TYPE = { width: BAR_WIDTHS.type + BAR_WIDTHS.typeName };
const UNNAMED_TYPE = { width: BAR_WIDTHS.type };

export function TypeButton({ index, named }: BandProps & { named: boolean }) {
  const { t } = useTranslation(['panels', 'common']);
  const [picking, setPicking] = useState(false);
  const type = useBand(index, (band) => band.type) ?? 'bell';
  const name = t(`common:bandTypes.${type}`);
  return (
    <View style={named ? NAMED_TYPE : UNNAMED_TYPE}>
      <BarTile
        label={`${t('band.type')}: ${name}`}
        caption={!named && <TileCaption>{t('band.type')}</TileCaption>}
        outlined={useHarmonicHint()}
        onPress={() => setPicking(true)}
      >
        {named ? (
          <View className="absolute inset-0 flex-row items-center gap-2 pl-2 pr-1">
            <TypeGlyph type={type} />
            <Label size="pill" className="flex-1">
              {name}
            </Label>
            <Icon name="chevron-down" size={14} tone="muted" />
          </View>
        ) : (
          <TypeGlyph type={type} />
        )}
      </BarTile>
      {picking && <TypePicker index={index} onClose={() => setPicking(false)} />}
    </View>
  );
}

export function FollowsButton({ index }: BandProps) {
  const { t } = useTranslation('bars');
  const [picking, setPicking] = useState(false);
  const follows = useBand(index, (band) => band.follows) ?? 'key';
  return (
    <View style={tileWidth(BAR_WIDTHS.follows)}>
      <BarTile
        label={t('choice', { tool: t('follows'), option: t(`followed.${follows}`) })}
        caption={<TileCaption>{t('follows')}</TileCaption>}
        onPress={() => setPicking(true)}
      >
        <Label size="number">{t(`followed.${follows}`)}</Label>
      </BarTile>
      {picking && (
        <Picker
          sheet
          title={t('follows')}
          groups={[{ options: FOLLOWS }]}
          columns={2}
          value={follows}
          nameOf={(option) => t(`followed.${option}`)}
          onPick={(option) => editBands([index], { follows: option })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
