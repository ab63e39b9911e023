// Xcode and Gradle evaluate the app config from their own directories, where the @/ alias does not resolve.
import { privacy as en } from '../locales/en/privacy';
import { privacy as ja } from '../locales/ja/privacy';

export const POLICY_FILE_NAME = 'privacy-policy.html';

const STYLE_SHEET = `
:root { color-scheme: light dark; }
body { max-width: 40rem; margin: 0 auto; padding: 20px; font: 1rem/1.6 system-ui, sans-serif; }
article { padding-bottom: 2rem; }
h1 { font-size: 1.5rem; line-height: 1.3; }
h2 { margin: 1.75rem 0 0; font-size: 1.1rem; }
p { margin: 0.5rem 0; }
`;

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tagName}>`;
}

function renderArticle(language: string, policy: typeof en): string {
  return [
    `<article id="${language}" lang="${language}">`,
    renderElement('h1', policy.policyTitle),
    renderElement('p', policy.updated),
    renderElement('p', policy.summary),
    ...Object.values(policy.topics).flatMap(({ title, text }) => [
      renderElement('h2', title),
      ...text.split('\n\n').map((paragraph) => renderElement('p', paragraph)),
    ]),
    '</article>',
  ].join('\n');
}

/** Returns one self-contained HTML page. The URL fragments `#en` and `#ja` select the language. */
export function renderPrivacyPolicy(): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderElement('title', `${en.policyTitle} / ${ja.policyTitle}`)}
<style>${STYLE_SHEET}</style>
<nav><a href="#ja" lang="ja">日本語</a></nav>
${renderArticle('en', en)}
${renderArticle('ja', ja)}
</html>
`;
}
