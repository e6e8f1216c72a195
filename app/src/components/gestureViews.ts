// All that uses gesture-handler or Reanimated, reached only by `import()`. It is one chunk on the
// web, because Metro moves what two chunks share into the first load.
export { SheetPanel } from './Sheet/SheetPanel';
