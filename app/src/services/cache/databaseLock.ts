export type OpenAlone = <Opened>(
  open: () => Promise<Opened>,
  onWaiting: () => void,
) => Promise<Opened>;

/** A phone runs one copy of the app, so its database is never contested. */
export const openAlone: OpenAlone = (open) => open();
