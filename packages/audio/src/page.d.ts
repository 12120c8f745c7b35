/** The audio host as one inline HTML page, for a web view whose base URL is `PAGE_BASE_URL`. */
export const AUDIO_PAGE_HTML: string;
