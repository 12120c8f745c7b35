import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fromBrowserFile } from '../../services/files';
import { openTrack } from '../../stores/player/track-actions';
import { Card } from '../card';
import { Label } from '../label';

/** Opens a file that is dropped anywhere on the window. */
export function FileDrop() {
  const { t } = useTranslation('player');
  const [hovering, setHovering] = useState(false);

  useEffect(() => {
    const listening = new AbortController();
    const onDrag = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser would leave the app to show the file.
      event.preventDefault();
      setHovering(event.type === 'dragover');
      const file = event.type === 'drop' ? event.dataTransfer.files[0] : undefined;
      if (file) void openTrack(fromBrowserFile(file));
    };
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, onDrag, { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  if (!hovering) return null;
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center bg-scrim">
      <Card>
        <Label size="title" className="px-4 py-3">
          {t('track.drop')}
        </Label>
      </Card>
    </View>
  );
}
