/** Only the web takes dropped files. */
export const FileDrop = () => null;
