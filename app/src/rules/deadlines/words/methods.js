// The words of each method in rules/counting/methods, by its ids.
import { t } from '@lingui/core/macro';
import { CHOICES } from '../../counting/methods/index.js';

const WORDS = {
  plain: () => ({
    name: t({ message: 'Plain', context: 'counting by no court’s rules' }),
    hint: t`Counts as told, and only flags a day on which the court is closed.`,
  }),
  'us-federal': () => ({
    name: t`US federal courts`,
    hint: t`Rule 6 of civil procedure. Choose the court’s state, whose holidays count going forward.`,
    services: { mail: t({ message: 'Mail', context: 'service by post' }), clerk: t`Leaving with the clerk`, consented: t`Other agreed means` },
    noService: t`Electronic or personal`,
    serviceHint: t`Electronic and personal service add nothing.`,
    served: { summons: t`It runs from a summons`, paper: t`It runs from service of a later paper` },
  }),
  california: () => ({
    name: t`California`,
    hint: t`The state courts, by the Code of Civil Procedure, with the judicial holidays.`,
    services: {
      electronic: t`Electronic service`,
      mail: t`Mail in state`,
      'mail-other-state': t`Out-of-state mail`,
      'mail-confidential': t`Mail to a confidential address`,
      'mail-abroad': t`Foreign mail`,
      overnight: t`Overnight delivery`,
      fax: t({ message: 'Fax', context: 'manner of service' }),
    },
    noService: t`Personal delivery`,
    serviceHint: t`Nothing is added for a notice of appeal, or of intention to move for a new trial or to vacate judgment.`,
    served: { summons: t`It runs from a summons`, paper: t`It runs from service of a later paper` },
  }),
  'england-wales': () => ({
    name: t`England and Wales`,
    hint: t`The Civil Procedure Rules. Add the court office’s extra day at Christmas as a closed day.`,
    services: {
      mail: t`First-class post or DX`,
      electronic: t`E-mail or fax before 4.30 pm`,
      personal: t`By hand before 4.30 pm`,
      'after-hours': t`E-mail, fax or by hand from 4.30 pm`,
      'claim-form': t`A claim form, by any means`,
      'money-claim-online': t`Money Claim Online`,
    },
    noService: t`Day of deemed service`,
    serviceHint: t`Choose one only to go by the day of sending rather than the day of service.`,
    served: { paper: t`It runs from service`, own: t`I must serve by its end` },
    question: t`Is it to be done at the court office?`,
    answers: {
      'england-wales-court-office': t`At the court office`,
      'england-wales': t({ message: 'Elsewhere', context: 'not at the court office' }),
    },
  }),
  germany: () => ({ name: t`Germany`, hint: t`BGB and ZPO. Choose the Land or town of the receiving court’s seat.` }),
  france: () => ({
    name: t`France`,
    hint: t`The Code de procédure civile. Alsace, Moselle and overseas have holidays of their own.`,
    services: { overseas: t`On a party in overseas France`, abroad: t`On a party abroad` },
    namedServices: { overseas: t`The party to act lives in overseas France`, abroad: t`The party to act lives abroad` },
    noService: t`In metropolitan France`,
    serviceHint: t`Only for the time to appear or appeal in a metropolitan court. Notice by post runs from its receipt.`,
    served: { paper: t`It is the time to appear or appeal` },
  }),
  italy: () => ({
    name: t`Italy`,
    hint: t`The Codice di procedura civile, with the August suspension. Choose Rome for 29 June.`,
    question: t`Does the August suspension apply to this matter?`,
    answers: { italy: t`It applies`, 'italy-no-suspension': t`Exempt, as labour cases are` },
  }),
  spain: () => ({
    name: t`Spain`,
    hint: t`The Ley de Enjuiciamiento Civil. Choose the community of the court’s seat, and add its town’s two holidays.`,
    question: t`Is the matter urgent, so that August and Christmas count?`,
    answers: { spain: t`Not urgent`, 'spain-urgent': t`Urgent` },
  }),
  india: () => ({
    name: t`India`,
    hint: t`The Limitation Act and the Code of Civil Procedure. Add the days on which your court’s registry is closed.`,
  }),
};

/** A variant has its method's. One that a later release added has none. */
export const wordsOfMethod = (id) => WORDS[CHOICES.find((method) => method.id === id || method.variants[id])?.id]?.();

export const nameOfMethod = (id) => wordsOfMethod(id)?.name ?? id;

/** As `method` words it, or else as the first that knows it does. */
export const labelOfService = (service, method) =>
  wordsOfMethod([method, ...CHOICES].find((each) => each?.services[service])?.id)?.services[service] ?? service;

const SERVICE_ASIDES = {
  mail: (period) => t`${period} (mail)`,
  clerk: (period) => t`${period} (leaving with the clerk)`,
  consented: (period) => t`${period} (other agreed means)`,
  electronic: (period) => t`${period} (electronic service)`,
  'mail-other-state': (period) => t`${period} (out-of-state mail)`,
  'mail-confidential': (period) => t`${period} (mail to a confidential address)`,
  'mail-abroad': (period) => t`${period} (foreign mail)`,
  overnight: (period) => t`${period} (overnight delivery)`,
  fax: (period) => t`${period} (fax)`,
  personal: (period) => t`${period} (by hand before 4.30 pm)`,
  'after-hours': (period) => t`${period} (e-mail, fax or by hand from 4.30 pm)`,
  'claim-form': (period) => t`${period} (a claim form, by any means)`,
  'money-claim-online': (period) => t`${period} (Money Claim Online)`,
  overseas: (period) => t`${period} (on a party in overseas France)`,
  abroad: (period) => t`${period} (on a party abroad)`,
};

/** A period in words, and then its manner of service, if it has one. */
export const withService = (period, service) => (service ? (SERVICE_ASIDES[service]?.(period) ?? `${period} (${service})`) : period);

const askKind = () => ({
  question: t`What kind of period is it?`,
  answers: {
    civil: t`A step in civil proceedings`,
    limitation: t`A limitation period`,
    notice: t({ message: 'A notice', comment: 'A kind of period: the notice that one party gives another' }),
    criminal: t({ message: 'Criminal', comment: 'A kind of period: one in a criminal matter' }),
  },
});

/** { text, options } for one of `questionsOf`. */
export const wordQuestion = (about, method) => {
  const { question, answers } = about === 'kind' ? askKind() : wordsOfMethod(method.id);
  return { text: question, options: Object.entries(answers).map(([value, label]) => ({ value, label })) };
};
