import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/pill';
import { usePlayerStore } from '../../stores/player/player-store';
import { startRecording, stopRecording, useRecordingStore } from './recording';

/** Recording ends when the pads leave the screen. */
export function RecordButton() {
  const { t } = useTranslation('chords');
  const isOn = useRecordingStore((recording) => recording.isOn);
  const hasNoTrack = usePlayerStore(({ live, opening }) => live || opening.main !== null);
  useEffect(() => stopRecording, []);
  return (
    <Pill
      icon={isOn ? 'square' : 'disc'}
      tone="alert"
      label={t('record')}
      aria-label={t('recordLabel')}
      on={isOn}
      disabled={hasNoTrack}
      className="ml-2"
      onPress={isOn ? stopRecording : startRecording}
    />
  );
}
