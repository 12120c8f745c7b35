import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { usePalette, useScheme } from './theme';

/** Matches the status bar and the window behind the app to the theme. */
export function SystemChrome() {
  const { screen } = usePalette();
  useEffect(() => void setBackgroundColorAsync(screen), [screen]);
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}
