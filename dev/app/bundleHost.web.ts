export const bundleHost = window.location.hostname;
