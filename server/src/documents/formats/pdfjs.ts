// PDF.js needs this from Node 22, and its legacy build brings every other polyfill itself.
if (!('withResolvers' in Promise)) {
  Object.assign(Promise, {
    withResolvers() {
      const settlers = {};
      const promise = new Promise((resolve, reject) => {
        Object.assign(settlers, { resolve, reject });
      });
      return { promise, ...settlers };
    },
  });
}

export const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
