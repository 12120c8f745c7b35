/** The browser asks when the host opens the microphone, and only that tells "denied" from "none". */
export const askForMicrophone = () => Promise.resolve(true);

/** A page can't open its own settings. */
export const openSystemSettings = null;
