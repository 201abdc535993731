import { plural, t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Shortcut from '../../components/controls/Shortcut';
import Stack from '../../components/layout/Stack';
import { KINDS } from '../../components/records/kinds';
import WhatHappened from '../../components/records/WhatHappened';
import { daysBetween } from '../../rules/calendar/dates';
import { isOpen, kindOf } from '../../rules/items';
import { describeDateConflict } from '../../rules/items/flags';
import { phoneNumbers } from '../../rules/reach';
import { titleOf } from '../../rules/words/fieldWords';
import { withLabel } from '../../rules/words/phrases';
import { joinParts } from '../../rules/words/text';
import { useIsIncomplete } from '../../state/agenda';
import { useStanding } from '../../state/cases';
import { useWaysToTell } from '../../state/clients';
import { writeToContact } from '../../state/contacts';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useCaseTotals, useMoney } from '../../state/ledger';
import { useFirstReview } from '../../state/ticklers';
import { CallButton } from '../Contacts/ReachButtons';
import Answer from './Answer';
import AtRisk from './AtRisk';

const inDays = (days) => [t`today`, t`tomorrow`][days] ?? plural(days, { one: 'in # day', other: 'in # days' });

const Next = ({ label, next: { item, date, time } }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const conflict = describeDateConflict(item, formats);
  return (
    <Answer
      tinted
      tone={conflict ? 'danger' : 'accent'}
      about={withLabel(label, titleOf(item))}
      answer={conflict || `${formats.weekday(date)} ${formats.moment({ date, time })}`}
      detail={!conflict && inDays(daysBetween(today, date))}
      {...go.to(KINDS[item.entity].screen, { id: item.id })}
    />
  );
};

const Review = ({ record: { id, entity, description, reviewOn } }) => {
  const go = useGo();
  return (
    <Answer
      about={t`Review on`}
      answer={useFormats().shortDate(reviewOn)}
      detail={description}
      {...go.to(entity === 'case' ? 'ReviewOn' : KINDS[entity].screen, { id })}
    />
  );
};

const Last = ({ item, minutes, canChange }) => {
  const go = useGo();
  const view = { formats: useFormats(), today: useToday(), inCase: true };
  const { inCourt, row, tags } = kindOf(item);
  const said = inCourt ? row({ item }, view).detail : minutes;
  const unreported = inCourt && isOpen(item);
  return (
    <Answer
      tone={unreported ? 'warning' : undefined}
      about={joinParts(t`Last: ${{ title: titleOf(item) }}`, view.formats.date(item.date))}
      answer={isOpen(item) ? t`Nothing recorded` : tags(item, view)[0].label}
      detail={said}
      {...go.to(KINDS[item.entity].screen, { id: item.id })}>
      {unreported && canChange && <WhatHappened item={item} />}
    </Answer>
  );
};

const Client = ({ legalCase: { client }, contact, hearing }) => {
  const go = useGo();
  const ways = useWaysToTell();
  if (!client && !contact) return null;
  const hasPhone = phoneNumbers(contact?.phone).length > 0;
  const message = () => (hasPhone ? ways.text(contact, { text: '' }) : writeToContact(contact));
  return (
    <Answer about={t`Client`} answer={client ?? contact.name} detail={client && contact?.name !== client && contact?.name}>
      {hasPhone && <CallButton contact={contact} name={t`Call client`} />}
      {Boolean(hasPhone || contact?.email) && <Shortcut icon="message-text-outline" label={t`Message`} name={t`Message client`} onPress={message} />}
      {hearing && <Shortcut icon="email-fast-outline" label={t`Tell client`} {...go.to('TellClient', { hearingId: hearing.id })} />}
    </Answer>
  );
};

const Balance = ({ caseId }) => {
  const go = useGo();
  const money = useMoney();
  const totals = useCaseTotals(caseId);
  if (!totals?.length) return null;
  return (
    <Answer
      about={t`Balance`}
      answer={totals.map(({ balance, currency }) => money(balance, currency)).join('\n')}
      detail={joinParts(
        ...totals.map(({ unpaid, currency }) => unpaid && t`${{ amount: money(unpaid, currency) }} unpaid`),
        totals.some(({ disputed }) => disputed) && t`Holds a disputed amount`
      )}
      {...go.to('Ledger', { caseId })}
    />
  );
};

/** A case's first screen, in the order in which a client who rings asks. */
const Standing = ({ legalCase }) => {
  const today = useToday();
  const standing = useStanding({ caseId: legalCase.id, today });
  const reviewed = useFirstReview(legalCase.id);
  const isIncomplete = useIsIncomplete(today);
  if (!standing || reviewed === undefined) return null;
  const { next, nextHearing, last, minutes, lastHearing, clientContact } = standing;
  const isActive = legalCase.status === 'active';
  return (
    <Stack>
      {isActive && <AtRisk {...standing} />}
      <Answers role="group" aria-label={t`At a glance`}>
        {isActive && !next && !reviewed && !isIncomplete && (
          <Answer
            tinted
            tone="warning"
            about={t({ message: 'Next', context: 'what comes next in a case' })}
            answer={t`Nothing ahead`}
            detail={t`add a hearing, meeting or deadline`}
          />
        )}
        {isActive && next && <Next label={t({ message: 'Next', context: 'what comes next in a case' })} next={next} />}
        {isActive && nextHearing && nextHearing.item.id !== next.item.id && <Next label={t`Next hearing`} next={nextHearing} />}
        {isActive && reviewed && <Review record={reviewed} />}
        {last && <Last item={last} minutes={minutes} canChange={isActive} />}
        <Client legalCase={legalCase} contact={clientContact} hearing={nextHearing?.item ?? lastHearing} />
        <Balance caseId={legalCase.id} />
      </Answers>
    </Stack>
  );
};

const Answers = styled.View`
  gap: 2px;
  border-radius: 16px;
  overflow: hidden;
`;

export const readStandingAhead = (caseId, today) => {
  useStanding.readAhead({ caseId, today });
  useFirstReview.readAhead(caseId);
  useCaseTotals.readAhead(caseId);
};

export default Standing;
