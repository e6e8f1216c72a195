/** What the prose before some JSON seems to be. No prose at all counts as an introduction. */
export type LeadIn = 'introduction' | 'reasoning' | 'unclear';

const LONGEST_INTRODUCTION = 300;
const THINKING_ALOUD =
  /\b(?:hm+[.,]|wait,|the user (?:wants|asks|asked|is asking)|(?:I|we) need to|(?:let me|let['’]s|I['’]ll)(?: first)? (?:think|draft|sketch|plan)\b|(?:draft|sketch|attempt|something like|maybe|perhaps)\s*:)/i;
const HANDS_OVER = /(?:^|[:.!：。！]|(?:```|~~~)\w*)\s*$/;

export function leadInOf(prose: string, { opensReply }: { opensReply: boolean }): LeadIn {
  if (THINKING_ALOUD.test(prose)) return 'reasoning';
  return opensReply && prose.length <= LONGEST_INTRODUCTION && HANDS_OVER.test(prose)
    ? 'introduction'
    : 'unclear';
}
