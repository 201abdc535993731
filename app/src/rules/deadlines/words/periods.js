// The words of the named periods in rules/counting/periods. What is written there in the jurisdiction's own language stays in it:
// every name and citation, and the terms of the courts that work in English.
import { t } from '@lingui/core/macro';

// Periods share a trigger by its English, which so serves as its id.
const LABELS = {
  'Claim served on': () => t`Claim served on`,
  'The usual case': () => t`The usual case`,
  'Served abroad': () => t`Served abroad`,
  'Served on': () => t`Served on`,
  'Labour court': () => t`Labour court`,
  'Full judgment served on': () => t`Full judgment served on`,
  'Pronounced on': () => t`Pronounced on`,
  'Decision served on': () => t`Decision served on`,
  'Obstacle ended on': () => t`Obstacle ended on`,
  'Missed grounds of appeal': () => t`Missed grounds of appeal`,
  'Claim arose and was known on': () => t`Claim arose and was known on`,
  'Assignation served on': () => t`Assignation served on`,
  'Hearing on': () => t`Hearing on`,
  'Order made on': () => t`Order made on`,
  'Judgment notified on': () => t`Judgment notified on`,
  'Registry’s notice sent on': () => t`Registry’s notice sent on`,
  'Déclaration d’appel made on': () => t`Déclaration d’appel made on`,
  'Appellant’s conclusions notified on': () => t`Appellant’s conclusions notified on`,
  'Avis de fixation received on': () => t`Avis de fixation received on`,
  'Appeal before September 2024': () => t`Appeal before September 2024`,
  'Pourvoi made on': () => t`Pourvoi made on`,
  'Mémoire served on': () => t`Mémoire served on`,
  'Facts known on': () => t`Facts known on`,
  'Injury consolidated on': () => t`Injury consolidated on`,
  'Hearing in the citazione on': () => t`Hearing in the citazione on`,
  'Served in Italy': () => t`Served in Italy`,
  'On appeal, in Italy': () => t`On appeal, in Italy`,
  'Citazione served on': () => t`Citazione served on`,
  'Begun before March 2023': () => t`Begun before March 2023`,
  'Judgment served on': () => t`Judgment served on`,
  'Judgment published on': () => t`Judgment published on`,
  'Ricorso last served on': () => t`Ricorso last served on`,
  'Ricorso served on': () => t`Ricorso served on`,
  'Right enforceable on': () => t`Right enforceable on`,
  'Happened on': () => t`Happened on`,
  'Notified on': () => t`Notified on`,
  'Payment demanded on': () => t`Payment demanded on`,
  'Traslado given on': () => t`Traslado given on`,
  'Judgment final on': () => t`Judgment final on`,
  'Enforceable on': () => t`Enforceable on`,
  'Harm known on': () => t`Harm known on`,
  '§ 193 BGB, by analogy': () => t`§ 193 BGB, by analogy`,
  'law 742/1969': () => t`law 742/1969`,
};

/** A period's trigger, variant or citation. */
export const wordLabel = (label) => LABELS[label]?.() ?? label;

/** Each after the periods that have it, or as 'period/variant'. */
const NOTES = [
  [['us-serve-complaint'], () => t`An unserved complaint is dismissed without prejudice.`],
  [['us-answer'], () => t`Mailing a summons adds no time.`],
  [['us-amended-pleading'], () => t`If the time to answer the original pleading ends later, that holds.`],
  [['us-discovery'], () => t`A request for admission that is not answered is admitted.`],
  [['us-motion'], () => t`Local rules may set other times.`],
  [['us-appeal'], () => t`This is for civil cases. Mailing the judgment adds no time.`],
  [['us-cross-appeal'], () => t`If your own time to appeal ends later, that holds.`],
  [['us-reply-brief'], () => t`It is also due at least 7 days before argument.`],
  [['us-certiorari'], () => t`It does not run from the mandate. A Justice may add up to 60 days.`],
  [['us-limitation'], () => t`It holds only under a statute enacted after 1 December 1990 that has no period of its own.`],
  [['ca-answer'], () => t`Mail adds no time. Substituted service, and mail to another state, are complete on the tenth day after mailing.`],
  [['ca-discovery'], () => t`A late response waives objections.`],
  [['ca-compel'], () => t`Only a written agreement extends it.`],
  [['ca-discovery-cutoff', 'ca-discovery-motions'], () => t`Postponing the trial does not reopen discovery.`],
  [['ca-new-trial'], () => t`It ends at the latest 180 days after entry. Service adds no time.`],
  [['ca-appeal'], () => t`Serving a file-stamped judgment starts it too. It ends at the latest 180 days after entry. Service adds no time.`],
  [['ca-appeal/limited'], () => t`It ends at the latest 90 days after entry. Service adds no time.`],
  [['ca-review'], () => t`A decision is usually final 30 days after it is filed, even on a closed day.`],
  [['ew-serve-claim'], () => t`Take the step, such as posting it, before midnight. Deemed service plays no part.`],
  [['ew-serve-claim/abroad'], () => t`Service itself must be complete by this day.`],
  [['ew-particulars'], () => t`They must count as served by this day, and within four months of issue.`],
  [['ew-acknowledgment'], () => t`Particulars in the claim form are served with it.`],
  [['ew-budget'], () => t`In a claim for less than £50,000 it is due with the directions questionnaire.`],
  [['ew-appeal'], () => t`It does not run from the sealing of the order. The lower court may direct another period.`],
  [['de-klageerwiderung'], () => t`Where the order gives further weeks after those for the Verteidigungsanzeige, enter their sum.`],
  [['de-berufung', 'de-revision', 'de-nzb', 'de-beschwerde'], () => t`It starts at the latest five months after pronouncement.`],
  [
    ['de-berufungsbegruendung', 'de-revisionsbegruendung', 'de-nzb-begruendung'],
    () => t`It runs from the judgment, not from the appeal. It starts at the latest five months after pronouncement.`,
  ],
  [['de-wiedereinsetzung'], () => t`It cannot be extended.`],
  [['fr-opposition-injonction'], () => t`It may end later if the order was not served in person.`],
  [['fr-signifier-injonction'], () => t`Decree 2026-96 cut it from six months, reportedly for orders from 1 September 2026.`],
  [['fr-908', 'fr-909', 'fr-906-2', 'fr-906-2-intime'], () => t`The judge may shorten or lengthen it.`],
  [['fr-911'], () => t`It is for a party with no avocat, and runs from the déclaration in one count. The judge may shorten it.`],
  [['it-comparire', 'it-comparsa', 'it-incidentale'], () => t`Do not count from a later date unless the judge’s decree gives more time.`],
  [['it-costituzione'], () => t`On appeal, missing it ends the case.`],
  [['it-memoria-1', 'it-memoria-2', 'it-memoria-3'], () => t`Count again if the decree under article 171-bis moves the hearing.`],
  [['it-opposizione'], () => t`The decree may set another period.`],
  [['it-appello', 'it-cassazione'], () => t`It ends at the latest six months after publication.`],
  [['it-termine-lungo', 'ca-outer-appeal', 'ca-outer-new-trial'], () => t`Service of the judgment starts a shorter period.`],
  [['es-declinatoria'], () => t`It suspends the time to answer.`],
  [['es-apelacion'], () => t`It includes the grounds, and since 20 March 2024 is filed at the appeal court.`],
  [['es-prescripcion'], () => t`A demand interrupts it. Catalonia has other periods.`],
  [['in-written-statement'], () => t`The court may extend it to 90 days from service.`],
  [['in-commercial-cap'], () => t`After this day the right is forfeited. No ruling was found that a closed day moves it.`],
  [['in-commercial-appeal'], () => t`It does not run from receipt of the judgment.`],
  [
    ['in-award-condonable'],
    () =>
      t`Give the day on which the three months ended, even if the court was closed. It needs sufficient cause, and reportedly no vacation moves it.`,
  ],
  [['in-execution'], () => t`A mandatory injunction has only three years.`],
];

const noteOf = (id) => NOTES.find(([ids]) => ids.includes(id))?.[1]();

export const wordNote = ({ period, variant }) => noteOf(`${period}/${variant}`) ?? noteOf(period);

const LENGTHS_SET = { days: () => t`How many days the court set`, weeks: () => t`How many weeks the court set` };

export const askLengthSet = ({ unit }) => LENGTHS_SET[unit]();
