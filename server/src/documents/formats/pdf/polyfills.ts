// What PDF.js needs from Node 22. Its legacy build brings every other polyfill itself.
function provide(target: object, name: string, value: unknown) {
  if (!(name in target)) Object.defineProperty(target, name, { value, configurable: true });
}

provide(Promise, 'withResolvers', () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
});

provide(ArrayBuffer.prototype, 'transferToFixedLength', function (this: ArrayBuffer, end: number) {
  return this.slice(0, end);
});
