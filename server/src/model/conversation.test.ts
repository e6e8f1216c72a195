import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toWireMessages } from './conversation.ts';

const message = fc.record({ role: fc.constantFrom('user', 'assistant'), text: fc.string() });

test('turns alternate from the user on, and none is lost or blank', () => {
  fc.assert(
    fc.property(fc.array(message), (messages) => {
      const [system, ...turns] = toWireMessages('Teach.', messages);
      expect(system).toEqual({ role: 'system', content: 'Teach.' });
      turns.forEach(({ role, content }, index) => {
        expect(role).toBe(index % 2 === 0 ? 'user' : 'assistant');
        expect(content.trim()).not.toBe('');
      });
      const said = messages.map(({ text }) => text).filter((text) => text.trim());
      expect(turns.map(({ content }) => content).join('\n\n')).toContain(said.join('\n\n'));
    }),
  );
});
