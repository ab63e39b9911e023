import { format } from 'node:util';

const messages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...values) => messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output !== '') throw new Error(`Unexpected console output:\n${output}`);
});
