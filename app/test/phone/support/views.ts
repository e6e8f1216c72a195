// The part of a phone's native views that the app can tell is there: they have a size.
import { act, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

const laidOut = new WeakSet();

export const nativeViews = (test) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && test(node));

function frameOf({ style, onScroll }) {
  const fills = onScroll ?? StyleSheet.flatten(style)?.flex;
  return { x: 0, y: 0, width: 320, height: fills ? 600 : 40 };
}

View.prototype.measure.mockImplementation(function (report) {
  report(...Object.values(frameOf(this.props)), 0, 0);
});

/** Tells each new view its size. A browser forgives words outside a Text, and a phone doesn't. */
export async function layOut() {
  const holdsWords = ({ children }) => children.some((child) => typeof child === 'string');
  for (const view of nativeViews((node) => node.type !== 'Text' && holdsWords(node))) {
    console.error(`Words outside a Text: ${view.children.join('')}`);
  }

  const fresh = nativeViews((node) => node.props.onLayout && !laidOut.has(node));
  await act(async () => {
    for (const view of fresh) {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent: { layout: frameOf(view.props) }, persist: jest.fn() });
    }
  });
}

/** The padding and margin that keep an element from the `Top` or `Bottom` of the screen. */
export function clearance(element, edge) {
  let sum = 0;
  for (let node = element.parent; node; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const style = StyleSheet.flatten([node.props.style, node.props.contentContainerStyle]);
    sum += (style[`padding${edge}`] ?? 0) + (style[`margin${edge}`] ?? 0);
  }
  return sum;
}
