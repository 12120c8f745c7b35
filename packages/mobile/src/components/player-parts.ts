import { createContext, useContext, type ComponentType } from 'react';

/** What the player adds to the graph and the panels, which also run where there is no player. */
export interface PlayerParts {
  /** The bar along the bottom of the main screen. It fills its box. */
  Transport?: ComponentType<{ wide: boolean }>;
  /** Under the note strip while a band follows chords. It fills its box. */
  ChordLane?: ComponentType;
  /** Writes what the chord pads play into the lane. */
  RecordButton?: ComponentType;
  /** Above the band's bar while `useHasSecondTrack` is true. It fills its box. */
  SecondTrackRow?: ComponentType;
  useHasSecondTrack?: () => boolean;
  /** In More: choosing and removing the second track. */
  SecondTrackMenuItems?: ComponentType<{ onClose: () => void }>;
  /** The song's key changes, in Key & Scale. */
  Timeline?: ComponentType;
  /** What a band that is set to Sidechain listens to. */
  SidechainSource?: ComponentType;
  /** Detect, in Key & Scale. It reports to detection-store. */
  detectKey?: () => void;
  togglePlayback?: () => void;
}

export const PlayerPartsContext = createContext<PlayerParts>({});

export const usePlayerParts = () => useContext(PlayerPartsContext);
