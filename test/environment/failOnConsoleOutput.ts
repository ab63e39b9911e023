import { format } from 'node:util';

// The app logs the failures that it reports to the user. A test's own failures start with this text.
const INJECTED_FAILURE_PREFIX = 'console.warn: Error: Injected';

const messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const unexpectedMessages = messages
    .splice(0)
    .filter((message) => !message.startsWith(INJECTED_FAILURE_PREFIX));
  if (unexpectedMessages.length > 0)
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
});
