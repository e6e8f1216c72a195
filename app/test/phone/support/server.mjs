import { startStack } from '@lorefinch/dev-server/stack';

const stack = await startStack();
process.once('disconnect', () => stack.close().finally(() => process.exit()));
process.send(stack.url);
