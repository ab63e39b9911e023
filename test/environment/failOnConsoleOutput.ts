import { format } from 'node:util';

// The app logs the failures that it reports to the user. The message of a test's own failure starts with "Injected".
const INJECTED_FAILURE_PATTERN = /^console\.warn: \w*Error: Injected/;

const messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0).filter((message) => !INJECTED_FAILURE_PATTERN.test(message));
  if (unexpectedMessages.length > 0)
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
});
