/** The server that serves the web build also serves the API. */
export const apiUrl = window.location.origin;
