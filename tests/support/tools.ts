/**
 * Taps a tool by its button's name, wherever the layout has it: "Fine", "Select", "Delta",
 * "Snap: Key", "Spectrum: Frozen" or "Graph range: ±12 dB".
 */
export async function setTool(app, name) {
  if (await app.button(name).isVisible()) return app.button(name).tap();
  await app.button('Tools').tap();
  await app.button(name).tap();
  await app.button('Tools').tap();
}

/** Taps a button of the toolbar, or its entry under More where the toolbar has no room. */
export async function tapInToolbar(app, name) {
  if (!(await app.button(name).isVisible())) await app.button('More').tap();
  await app.button(name).tap();
}
