// The part of the audio host's job worker that listens to live input, without its decoders.
import { analyseLiveInput, detectInLiveInput, estimateEffect } from '@musical-eq/audio/parts';
import { expose } from 'comlink';

expose({ analyseLiveInput, detectInLiveInput, estimateEffect });
