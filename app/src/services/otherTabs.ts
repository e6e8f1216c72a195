/** A phone runs one copy of the app, so there is no other to ask or to make way for. */
export const askOtherTabsToYield: () => void = () => undefined;
export const yieldWhenAsked: () => void = () => undefined;
