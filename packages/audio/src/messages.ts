export type { PluginState } from '@musical-eq/core';
