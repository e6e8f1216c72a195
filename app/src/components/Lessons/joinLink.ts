/** The web build's Join screen, which opens whether or not the student has the app. */
export const joinLink = (serverUrl: string, code: string) => `${serverUrl}/app/join/${code}`;

/** The code in a pasted link or invitation. Any other text is taken for a code itself. */
export const codeIn = (text: string) => /\/join\/([a-z\d-]+)/i.exec(text)?.[1] ?? text;
