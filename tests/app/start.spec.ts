import { expect, test } from '../support/fixtures';

test('opens on the graph', async ({ app }) => {
  await app.open();
  await app.button('Add band').tap();
  await expect(app.graph).toBeVisible();
});
