/** What text that is not Unicode can be read as, with the languages whose Windows uses each. */
export const CHARSETS = [
  { value: 'windows-1252', label: 'Western (Windows)' },
  { value: 'macintosh', label: 'Western (Mac)' },
  { value: 'windows-1250', label: 'Central European', languages: /^(bs|cs|hr|hu|pl|ro|sk|sl|sq|sr-Latn)\b/ },
  { value: 'windows-1251', label: 'Cyrillic', languages: /^(be|bg|kk|ky|mk|mn|ru|sr|uk)\b/ },
  { value: 'windows-1253', label: 'Greek', languages: /^el\b/ },
  { value: 'windows-1254', label: 'Turkish', languages: /^(az|tr)\b/ },
  { value: 'windows-1255', label: 'Hebrew', languages: /^(he|iw)\b/ },
  { value: 'windows-1256', label: 'Arabic', languages: /^(ar|fa|ur)\b/ },
  { value: 'windows-1257', label: 'Baltic', languages: /^(et|lt|lv)\b/ },
  { value: 'windows-1258', label: 'Vietnamese', languages: /^vi\b/ },
  { value: 'windows-874', label: 'Thai', languages: /^th\b/ },
  { value: 'shift_jis', label: 'Japanese', languages: /^ja\b/ },
  { value: 'euc-kr', label: 'Korean', languages: /^ko\b/ },
  { value: 'big5', label: 'Traditional Chinese', languages: /^zh-(Hant|TW|HK|MO)\b/ },
  { value: 'gb18030', label: 'Simplified Chinese', languages: /^zh\b/ },
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
];

export const usualCharset = (language) => (CHARSETS.find(({ languages }) => languages?.test(language)) ?? CHARSETS[0]).value;
