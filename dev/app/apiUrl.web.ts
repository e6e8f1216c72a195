const { hostname, port } = window.location;

/** An export names no port, as the API's own server serves it. */
export const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? port}`;
