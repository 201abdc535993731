import { t } from '@lingui/core/macro';

/** What text that is not Unicode can be read as, with the languages whose Windows uses each. */
export const CHARSETS = [
  { value: 'windows-1252', name: () => t`Western (Windows)` },
  { value: 'macintosh', name: () => t`Western (Mac)` },
  { value: 'windows-1250', name: () => t`Central European`, languages: /^(bs|cs|hr|hu|pl|ro|sk|sl|sq|sr-Latn)\b/ },
  { value: 'windows-1251', name: () => t`Cyrillic`, languages: /^(be|bg|kk|ky|mk|mn|ru|sr|uk)\b/ },
  { value: 'windows-1253', name: () => t`Greek`, languages: /^el\b/ },
  { value: 'windows-1254', name: () => t`Turkish`, languages: /^(az|tr)\b/ },
  { value: 'windows-1255', name: () => t`Hebrew`, languages: /^(he|iw)\b/ },
  { value: 'windows-1256', name: () => t`Arabic`, languages: /^(ar|fa|ur)\b/ },
  { value: 'windows-1257', name: () => t`Baltic`, languages: /^(et|lt|lv)\b/ },
  { value: 'windows-1258', name: () => t`Vietnamese`, languages: /^vi\b/ },
  { value: 'windows-874', name: () => t`Thai`, languages: /^th\b/ },
  { value: 'shift_jis', name: () => t`Japanese`, languages: /^ja\b/ },
  { value: 'euc-kr', name: () => t`Korean`, languages: /^ko\b/ },
  { value: 'big5', name: () => t`Traditional Chinese`, languages: /^zh-(Hant|TW|HK|MO)\b/ },
  { value: 'gb18030', name: () => t`Simplified Chinese`, languages: /^zh\b/ },
  { value: 'utf-8', name: () => t`Unicode (UTF-8)` },
];

export const usualCharset = (language) => (CHARSETS.find(({ languages }) => languages?.test(language)) ?? CHARSETS[0]).value;
