import { useTranslation } from 'react-i18next';
import { trackName, usePlayerStore } from '../../stores/player/player-store';
import { Label } from '../label';
import { Clock } from './clock';

/** What is heard, and where it is. Edits go to the song that it names, also while another opens. */
export function NowPlaying() {
  const { t } = useTranslation('player');
  const { track, opening, live, monitoring } = usePlayerStore();
  const liveNote = live ? t(monitoring ? 'live.heard' : 'live.muted') : null;
  const note = opening.main === null ? liveNote : t('openingFile', { name: opening.main });
  return (
    <>
      <Label testID="track-name" size="value" numberOfLines={1} className="shrink">
        {live ? t('live.title') : trackName(track.file)}
      </Label>
      {note === null ? (
        <Clock />
      ) : (
        <Label size="caption" tone="muted" numberOfLines={1} className="shrink">
          {note}
        </Label>
      )}
    </>
  );
}
