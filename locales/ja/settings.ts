export const settings = {
  language: '言語',
  languages: { system: '端末の設定に合わせる', ja: '日本語', en: 'English' },
  appearance: '外観',
  appearances: { system: '端末の設定に合わせる', light: 'ライト', dark: 'ダーク' },
  yourData: 'データ',
  version: '稽古帳 {{version}}',
};
