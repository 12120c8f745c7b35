import { stateWith } from '../../packages/core/src/testing/states';

export const userPreset = (name, state = stateWith([{ gainDb: 3 }])) => ({
  id: `user-${name}`,
  name,
  category: 'User',
  factory: false,
  createdAt: '2026-01-02T03:04:05.000Z',
  updatedAt: '2026-01-02T03:04:05.000Z',
  state,
});
