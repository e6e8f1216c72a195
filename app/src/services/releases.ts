export interface Release {
  /** Reloads the page into this release. */
  open: () => void;
}

export interface Releases {
  /** True if this page came from a copy of the app that the browser keeps. */
  isKept: boolean;
  /** Keeps a copy of the app, and calls back once a newer one is ready. Call it once. */
  watch: (onReady: (release: Release) => void) => Promise<void>;
}

/** A phone gets its releases from its app store. */
export const releases: Releases | undefined = undefined;
