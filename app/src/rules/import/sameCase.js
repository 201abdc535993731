import { squash, wordsOf } from '../words/text';

/** "Pending" and "TBA" are not numbers: many cases may share them. */
export const hasNumber = ({ number }) => /\d/.test(number ?? '');

/** What tells a case from others. */
export const identityOf = (values) => ({
  title: squash(values.title) || values.title,
  court: squash(values.court),
  // Only a break between digits counts: 1/123 and 11/23 are two cases, but CV 24 and cv24 are one.
  number: hasNumber(values)
    ? wordsOf(values.number)
        .join(' ')
        .replace(/(\d) (?=\d)/g, '$1-')
        .replace(/ /g, '')
    : '',
});

/** Finds a case, given its identity, by its court and number or, where one side lacks those, by its title. Two numbers are always two cases. */
export class CaseIndex {
  filed = new Map();

  add({ title, court, number }, found) {
    const keys = [number && `number|${court}|${number}`, ...(title ? [`${title}|`, `${title}|${number}|`, `${title}|${number}|in|${court}`] : [])];
    for (const key of keys) if (key && !this.filed.has(key)) this.filed.set(key, found);
  }

  find({ title, court, number }) {
    if (!number) return this.filed.get(`${title}|`);
    const withCourtUnknown = court ? `${title}|${number}|in|` : `${title}|${number}|`;
    return this.filed.get(`number|${court}|${number}`) ?? this.filed.get(withCourtUnknown) ?? this.filed.get(`${title}||`);
  }
}
