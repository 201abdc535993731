import { plural, select, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import SearchPopup from '../../components/controls/SearchPopup';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { quoted } from '../../rules/import/values';
import { joinParts } from '../../rules/words/text';
import { useCaseList } from '../../state/cases';
import { useFormats } from '../../state/core/locale';
import PagedSection from './PagedSection';

const PERSONAL = 'personalEntry';

const labelOf = (kind) => (kind ? describeEntity(kind).name() : t`Leave out`);

const useCaseOptions = (search) =>
  useCaseList('active', search)
    .results?.filter(({ legalCase }) => legalCase.status === 'active')
    .map(({ legalCase: { id, title, number, client } }) => ({ key: id, value: id, title, detail: joinParts(number, client) }));

/** Asks what an event is and, where that needs one, for its case. */
const Question = ({ proposal: { summary, kind, kinds, legalCase }, onAnswer, onClose }) => {
  const [kindInCase, setKindInCase] = useState();
  const name = summary && quoted(summary);
  if (kindInCase)
    return (
      <SearchPopup
        title={name ? t`Which case is ${name} for?` : t`Which case is this event for?`}
        searchName={t`Search cases`}
        useOptions={useCaseOptions}
        none={t`No active case found.`}
        onChoose={(caseId) => onAnswer({ kind: kindInCase, caseId })}
        onClose={onClose}
      />
    );
  const choose = (chosen) => {
    if (kinds.includes(chosen) && !legalCase) return setKindInCase(chosen);
    onClose();
    onAnswer({ kind: chosen, caseId: legalCase?.id });
  };
  const options = [...kinds, PERSONAL, undefined].map((value) => ({ value, label: labelOf(value) }));
  return (
    <Popup title={name ? t`Import ${name} as` : t`Import this event as`} onClose={onClose}>
      <Choices name={t`Kind of item`} options={options} value={kind} onChange={choose} />
      {legalCase && (
        <Button icon="briefcase-outline" label={t`Choose another case`} onPress={() => setKindInCase(kinds.includes(kind) ? kind : kinds[0])} />
      )}
    </Popup>
  );
};

const LOOKS_LIKE = { deadline: () => t`Looks like a deadline. Choose its case`, hearing: () => t`Looks like a hearing. Choose its case` };

const describeOffer = ({ kind }, { title }) =>
  select(kind, { hearing: `Hearing of ${title}?`, meeting: `Meeting of ${title}?`, other: `Deadline of ${title}?` });

const describe = ({ kind, legalCase, offer, looksLike }) => {
  if (offer) return describeOffer(offer, legalCase);
  if (looksLike) return LOOKS_LIKE[looksLike]();
  return kind ? joinParts(labelOf(kind), kind !== PERSONAL && legalCase.title) : t`Left out`;
};

const sectionOf = ({ kind, legalCase, offer, looksLike }) => {
  if (offer || looksLike) return offer ? 'offered' : 'needingCase';
  return legalCase && kind !== PERSONAL ? 'inCases' : 'others';
};

/** What each event becomes, for the user to correct. What needs an answer comes first, then the children, then the rest. */
const Proposals = ({ proposals, onAnswers, children }) => {
  const formats = useFormats();
  const [asked, setAsked] = useState();
  const { needingCase, offered, inCases, others } = groupBy(proposals, sectionOf);
  const accept = (some) => onAnswers(Object.fromEntries(some.map(({ index, offer }) => [index, offer])));
  const renderProposal = (proposal) => {
    const { index, summary, date, time, count, kind, offer, looksLike } = proposal;
    return (
      <Row
        key={index}
        lead={<DateBlock date={date} struck={!kind} />}
        title={summary || t`Untitled`}
        tone={kind ? undefined : 'muted'}
        ink={offer || looksLike ? 'warning' : undefined}
        subtitle={describe(proposal)}
        detail={joinParts(time ? formats.time(time) : t`All day`, count > 1 && plural(count, { one: '# date', other: '# dates' }))}
        trailing={offer && <Button compact label={t`Accept`} name={t`Accept: ${summary}`} onPress={() => accept([proposal])} />}
        onPress={() => setAsked(proposal)}
      />
    );
  };
  return (
    <>
      <PagedSection label={t`Which case is it for?`} items={needingCase} renderItem={renderProposal}>
        <Text variant="detail" tone="muted">{t`With no case, each becomes a private personal entry, which never goes overdue.`}</Text>
      </PagedSection>
      <PagedSection label={t`Offered for a case`} items={offered} renderItem={renderProposal}>
        <Text
          variant="detail"
          tone="muted">{t`These name only a party. One that you do not accept becomes a private personal entry, which never goes overdue.`}</Text>
        <Button compact label={t`Accept all offers`} onPress={() => accept(offered)} />
      </PagedSection>
      {children}
      <PagedSection label={t`For your cases`} items={inCases} renderItem={renderProposal} />
      <PagedSection label={t`With no case`} items={others} renderItem={renderProposal} />
      {asked && <Question proposal={asked} onAnswer={(answer) => onAnswers({ [asked.index]: answer })} onClose={() => setAsked(undefined)} />}
    </>
  );
};

export default Proposals;
