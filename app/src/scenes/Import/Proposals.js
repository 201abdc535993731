import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import SearchPopup from '../../components/controls/SearchPopup';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import { describeEntity } from '../../rules/entities';
import { quoted } from '../../rules/import/values';
import { joinParts, plural } from '../../rules/words/text';
import { useCaseList } from '../../state/cases';
import { useFormats } from '../../state/core/locale';
import PagedSection from './PagedSection';

const PERSONAL = 'personalEntry';

const labelOf = (kind) => (kind ? upperFirst(describeEntity(kind).label) : 'Leave out');

const useCaseOptions = (search) =>
  useCaseList('active', search)
    .results?.filter(({ legalCase }) => legalCase.status === 'active')
    .map(({ legalCase: { id, title, number, client } }) => ({ key: id, value: id, title, detail: joinParts(number, client) }));

/** Asks what an event is and, where that needs one, for its case. */
const Question = ({ proposal: { summary, kind, kinds, legalCase }, onAnswer, onClose }) => {
  const [kindInCase, setKindInCase] = useState();
  const name = summary ? quoted(summary) : 'this event';
  if (kindInCase)
    return (
      <SearchPopup
        title={`Which case is ${name} for?`}
        searchName="Search cases"
        useOptions={useCaseOptions}
        none="No active case found."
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
    <Popup title={`Import ${name} as`} onClose={onClose}>
      <Choices name="Kind of item" options={options} value={kind} onChange={choose} />
      {legalCase && (
        <Button icon="briefcase-outline" label="Choose another case" onPress={() => setKindInCase(kinds.includes(kind) ? kind : kinds[0])} />
      )}
    </Popup>
  );
};

/** What each event becomes, for the user to correct. */
const Proposals = ({ proposals, onAnswer }) => {
  const formats = useFormats();
  const [asked, setAsked] = useState();
  const renderProposal = (proposal) => {
    const { index, summary, date, time, count, kind, legalCase } = proposal;
    return (
      <Row
        key={index}
        lead={<DateBlock date={date} struck={!kind} />}
        title={summary || 'Untitled'}
        tone={kind ? undefined : 'muted'}
        subtitle={kind ? joinParts(labelOf(kind), kind !== PERSONAL && legalCase.title) : 'Left out'}
        detail={joinParts(time ? formats.time(time) : 'All day', count > 1 && plural(count, 'date'))}
        onPress={() => setAsked(proposal)}
      />
    );
  };
  return (
    <>
      <PagedSection label="For your cases" items={proposals.filter(({ legalCase }) => legalCase)} renderItem={renderProposal} />
      <PagedSection label="With no case" items={proposals.filter(({ legalCase }) => !legalCase)} renderItem={renderProposal} />
      {asked && <Question proposal={asked} onAnswer={(answer) => onAnswer(asked.index, answer)} onClose={() => setAsked(undefined)} />}
    </>
  );
};

export default Proposals;
