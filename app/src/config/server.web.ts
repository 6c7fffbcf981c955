/** The server itself serves the web app. */
export const SERVER_URL: string = window.location.origin;
