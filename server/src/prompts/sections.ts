export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** What people wrote is quoted line by line, so that it can't pass for a section of ours. */
export const asQuotation = (text: string) => text.replace(/^/gm, '> ');

export const quoted = (heading: string, text: string) =>
  text && `# ${heading}\n${asQuotation(text)}`;

export const joinSections = (...sections: string[]) => sections.filter(Boolean).join('\n\n');
