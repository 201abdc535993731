import sum from 'lodash/sum';
import upperFirst from 'lodash/upperFirst';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import DateBlock from '../../components/records/DateBlock';
import Text from '../../components/Text';
import { momentKey } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { describeCounts, excerpt } from '../../rules/words/backupWords';
import { joinParts, plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

const stateOf = (item) => item.state ?? (item.done ? 'done' : 'open');

/** The records that a restore would treat alike: how many, with cases, upcoming dates and notes by name. */
const Fate = ({ label, tone, counts, cases, upcoming, upcomingCount, notes, noteCount }) => {
  const formats = useFormats();
  const total = sum(Object.values(counts));
  if (!total) return null;

  const renderChange = ({ item, before = item, caseTitle }) => {
    const { label: kind, title } = describeEntity(item.entity);
    const detail = joinParts(
      upperFirst(kind),
      momentKey(before) === momentKey(item)
        ? item.time && formats.time(item.time)
        : `moves from ${formats.moment(before)} to ${formats.moment(item)}`,
      stateOf(before) !== stateOf(item) && `${stateOf(item)} instead of ${stateOf(before)}`
    );
    return <Row key={item.id} lead={<DateBlock date={item.date} />} tone={tone} title={title(item)} subtitle={caseTitle} detail={detail} />;
  };

  const renderNote = ({ id, before, after, caseTitle }) => (
    <Row key={id} icon="note-text-outline" tone={tone} title="Note" subtitle={caseTitle}>
      {after === undefined ? (
        <Text variant="detail">{excerpt(before)}</Text>
      ) : (
        <>
          <Text variant="detail">Now: {excerpt(before, after)}</Text>
          <Text variant="detail">Will be: {excerpt(after, before)}</Text>
        </>
      )}
    </Row>
  );

  return (
    <Section label={label} count={total}>
      <Text tone="muted">{describeCounts(counts)}</Text>
      {cases.length > 0 && (
        <Row icon="briefcase-outline" tone={tone} title={counts.case === 1 ? 'Case' : 'Cases'}>
          <Text variant="detail">
            {cases.join('\n')}
            {counts.case > cases.length && '\n…'}
          </Text>
        </Row>
      )}
      {upcoming.map(renderChange)}
      {upcomingCount > upcoming.length && <Text tone="muted">And {plural(upcomingCount - upcoming.length, 'later date')}.</Text>}
      {notes.map(renderNote)}
      {noteCount > notes.length && <Text tone="muted">And {plural(noteCount - notes.length, 'more note')}.</Text>}
    </Section>
  );
};

export default Fate;
