/** The app's editor as one HTML page. The build writes it. */
declare const html: string;
export default html;
