import type { Draft } from '../records';

/** A phone lets an app finish its writes as it leaves the foreground, so no draft needs rescuing. */
export const rescueDrafts: (userId: string, drafts: Draft[]) => void = () => undefined;
export const rescuedDrafts: (userId: string) => Draft[] = () => [];
