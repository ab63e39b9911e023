// Writes the page to publish at PRIVACY_POLICY_URL.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { POLICY_FILE_NAME, renderPrivacyPolicy } from '@/plugins/renderPrivacyPolicy';

const outputPath = path.join('dist', POLICY_FILE_NAME);
mkdirSync(path.dirname(outputPath), { recursive: true });
writeFileSync(outputPath, renderPrivacyPolicy());
console.log(`Wrote ${outputPath}`);
