const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Whether the text shows nothing. A paste can bring zero-width characters that `trim` leaves. */
export const isBlank = (text: string) => !VISIBLE.test(text);
