const CODE_IN_LINK = /\bjoin\/([a-z\d-]+)/i;

/** The web build's Join screen, which opens whether or not the student has the app. */
export const joinLink = (serverUrl: string, code: string) => `${serverUrl}/app/join/${code}`;

/** The code in a pasted link or invitation. Any other text is taken for a code itself. */
export const codeIn = (text: string) => CODE_IN_LINK.exec(text)?.[1] ?? text;

export const isJoinLink = (address = '') => CODE_IN_LINK.test(address);
