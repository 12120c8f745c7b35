import type { AudioHost, Command } from '@musical-eq/audio/messages';
import { useEffect } from 'react';
import { receive } from './link';

/** The audio host in this page. It is large, so it loads after the first screen is drawn. */
export function HostView() {
  useEffect(() => {
    let host: AudioHost | undefined;
    let mounted = true;
    const reply = (command: Command) => host?.send(command);
    import('@musical-eq/audio/host')
      .then(({ startHost }) => {
        if (mounted) host = startHost((event) => receive(event, reply));
      })
      .catch((error) => mounted && receive({ type: 'crashed', detail: String(error) }, reply));
    return () => {
      mounted = false;
      host?.close();
    };
  }, []);
  return null;
}
