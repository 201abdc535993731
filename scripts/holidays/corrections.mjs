// Where the courts, or the past, differ from date-holidays. An entry holds for its region and all that lie within it.
//   years  the first and last year of a country's table
//   add    { rule: name }, in the library's own grammar
//   only   { rule or name: whether it is a holiday in a year }
//   sure   (name, year) => whether the day is known to close the courts. The nearest entry decides, and any other day is in doubt
const none = (...names) => ({ only: Object.fromEntries(names.map((name) => [name, () => false])) });
const except =
  (...years) =>
  (year) =>
    !years.includes(year);
const since = (first) => (year) => year >= first;
const outside = (first, last) => (year) => year < first || year > last;
const doubting = (pattern) => ({ sure: (name) => !pattern.test(name) });
const sureOf = (pattern) => ({ sure: (name) => pattern.test(name) });
const OBSERVED = 'and if sunday then next monday if saturday then previous friday';

export const USUAL_YEARS = [2015, 2045];

/** Regions that the library nests, under their ISO 3166-2 codes. */
export const RENAMED = { 'IT-62-RM': 'IT-RM' };

/** Italy's patron saints' days extend no time, except Rome's. */
export const isLeftOut = (code) => code.startsWith('IT-') && !RENAMED[code];

const SPANISH_BY_THE_YEAR = /observed|Joseph|Corpus|Santiago|San Juan|Whit Monday|Letras|Aparecida|Eid|Arafat|Día de Ceuta|Illes Balears/;

/** A state's holiday lengthens a federal period, so each is in doubt unless the state's entry is sure of it. */
export const PARTS_IN_DOUBT = ['US'];

export default {
  US: {
    years: [1978, 2075],
    add: { [`11-11 ${OBSERVED}`]: 'Veterans Day' },
    only: { '3rd monday in January': since(1986) },
  },
  // Code of Civil Procedure 135, and rule 1.11 of the Rules of Court.
  'US-CA': {
    add: {
      [`02-12 ${OBSERVED}`]: 'Lincoln Day',
      [`03-31 ${OBSERVED}`]: 'César Chávez Day',
      '4th friday in September since 2022': 'Native American Day',
      '2nd monday in October prior to 2022': 'Columbus Day',
      '2027-04-09': 'Spring court holiday',
    },
    // One copy of the Judicial Council's schedule for 2027 has 9 April in place of 31 March.
    sure: (name, year) => year !== 2027 || !/Chávez|Spring/.test(name),
    only: { 'César Chávez Day': since(2001), Juneteenth: since(2023) },
  },
  // General Construction Law 24.
  'US-NY': sureOf(/Lincoln|Election/),
  // General Statutes 103-4.
  'US-NC': { add: { '01-19': 'Robert E. Lee’s Birthday' }, ...sureOf(/Lee’s|Good Friday/) },
  // Days that the library dates wrongly, or that close no court.
  'US-AR': none('Christmas Eve'),
  'US-FL': none('2026-02-16'),
  'US-GA': none('monday before 05-01 #2', 'Washington’s Birthday'),
  'US-IL': none('Malcolm X Day'),
  'US-KY': none('Christmas Eve'),
  'US-MA': { ...none('Bunker Hill Day', 'Evacuation Day'), ...sureOf(/Patriots/) },
  'US-MT': none('Christmas Eve', 'New Year’s Eve', 'Election Day'),
  'US-NV': none('Family Day'),
  'US-SC': none('Boxing Day'),
  'US-TN': none('Christmas Eve'),
  'US-VT': none('Bennington Battle Day'),
  'US-WI': none('Primary Election Day', 'Election Day'),
  'US-WV': none('Susan B. Anthony Day', 'Lincoln’s Day'),
  GB: {
    years: [1972, 2075],
    add: {
      '1977-06-07': 'Silver Jubilee',
      '1981-07-29': 'Royal wedding',
      '1995-05-08': 'VE Day bank holiday',
      '1999-12-31': 'Millennium bank holiday',
      '2002-06-03': 'Golden Jubilee',
      '2002-06-04': 'Spring bank holiday',
      '2011-04-29': 'Royal wedding',
      '2012-06-04': 'Spring bank holiday',
    },
    only: {
      'New Year’s Day': since(1974),
      '1st monday in May': (year) => year >= 1978 && year !== 1995,
      '1st monday before 06-01': except(2002, 2012),
    },
  },
  DE: {
    years: [1965, 2075],
    add: { '06-17 prior to 1991': 'Day of German Unity', 'wednesday before 11-23 prior to 1995': 'Day of Prayer and Repentance' },
    only: { '10-03': since(1990) },
  },
  // Only some villages of these districts keep it.
  'DE-SN-BZ': doubting(/Corpus Christi/),
  'DE-TH-UH': doubting(/Corpus Christi/),
  'DE-TH-WAK': doubting(/Corpus Christi/),
  // It holds by commune.
  'FR-57': doubting(/Good Friday/),
  'FR-67': doubting(/Good Friday/),
  'FR-68': doubting(/Good Friday/),
  // Each court publishes its own list.
  IN: sureOf(/^(Republic Day|Independence Day|Gandhi Jayanti)$/),
  // Each community chooses some of its days anew every year.
  ES: doubting(SPANISH_BY_THE_YEAR),
  'ES-CB': {
    add: { '07-28': 'Día de las Instituciones' },
    ...none('Día de las Instituciones de Cantabria'),
    sure: (name, year) => (/Instituciones/.test(name) ? year === 2026 : !SPANISH_BY_THE_YEAR.test(name)),
  },
  FR: { years: [1950, 2075], only: { '05-08': (year) => year >= 1982 || (year >= 1953 && year <= 1959) } },
  IT: {
    years: [1950, 2075],
    add: {
      '03-19 prior to 1977': 'Saint Joseph',
      'easter 39 prior to 1977': 'Ascension Day',
      'easter 60 prior to 1977': 'Corpus Christi',
      '06-29 prior to 1977': 'Saints Peter and Paul',
      '11-04 prior to 1977': 'National Unity Day',
    },
    only: { '01-06': outside(1978, 1985), '06-02': outside(1977, 2000) },
  },
};
