import { fold, squash, wordsOf } from './text';

const NAMES = ['Müller & Söhne GmbH', 'O’Brien v. St. John', 'İstanbul Barosu', 'Große Straße', 'Ἀθῆναι', '株式会社 山田', 'محكمة النقض', 'भारत संघ'];

export const searchWords = () => NAMES.map((name) => [fold(name), wordsOf(name), squash(name)]);
