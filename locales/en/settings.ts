export const settings = {
  language: 'Language',
  languages: { system: 'System', ja: '日本語', en: 'English' },
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  yourData: 'Your data',
  version: 'Keikocho {{version}}',
};
