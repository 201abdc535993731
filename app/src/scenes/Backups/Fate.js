import { plural, select, t } from '@lingui/core/macro';
import sum from 'lodash/sum';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import DateBlock from '../../components/records/DateBlock';
import Text from '../../components/Text';
import { momentKey } from '../../rules/calendar/dates';
import { describeEntity } from '../../rules/entities';
import { describeCounts, excerpt } from '../../rules/words/backupWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

const stateOf = (item) => item.state ?? (item.done ? 'done' : 'open');

const nameState = (state) =>
  select(state, {
    scheduled: 'scheduled',
    held: 'held',
    postponed: 'postponed',
    cancelled: 'cancelled',
    withdrawn: 'withdrawn',
    done: 'done',
    other: 'open',
  });

const andLaterDates = (count) => plural(count, { one: 'And # later date.', other: 'And # later dates.' });

const andMoreNotes = (count) => plural(count, { one: 'And # more note.', other: 'And # more notes.' });

/** The records that a restore would treat alike: how many, with cases, upcoming dates and notes by name. */
const Fate = ({ label, tone, counts, cases, upcoming, upcomingCount, notes, noteCount }) => {
  const formats = useFormats();
  const total = sum(Object.values(counts));
  if (!total) return null;

  const renderChange = ({ item, before = item, caseTitle }) => {
    const { name, title } = describeEntity(item.entity);
    const detail = joinParts(
      name(),
      momentKey(before) === momentKey(item)
        ? item.time && formats.time(item.time)
        : t`moves from ${{ before: formats.moment(before) }} to ${{ after: formats.moment(item) }}`,
      stateOf(before) !== stateOf(item) && t`${{ status: nameState(stateOf(item)) }} instead of ${{ formerStatus: nameState(stateOf(before)) }}`
    );
    return <Row key={item.id} lead={<DateBlock date={item.date} />} tone={tone} title={title(item)} subtitle={caseTitle} detail={detail} />;
  };

  const renderNote = ({ id, before, after, caseTitle }) => (
    <Row key={id} icon="note-text-outline" tone={tone} title={t`Note`} subtitle={caseTitle}>
      {after === undefined ? (
        <Text variant="detail">{excerpt(before)}</Text>
      ) : (
        <>
          <Text variant="detail">{t`Now: ${{ text: excerpt(before, after) }}`}</Text>
          <Text variant="detail">{t`Will be: ${{ text: excerpt(after, before) }}`}</Text>
        </>
      )}
    </Row>
  );

  return (
    <Section label={label} count={total}>
      <Text tone="muted">{describeCounts(counts)}</Text>
      {cases.length > 0 && (
        <Row icon="briefcase-outline" tone={tone} title={counts.case === 1 ? t`Case` : t`Cases`}>
          <Text variant="detail">
            {cases.join('\n')}
            {counts.case > cases.length && '\n…'}
          </Text>
        </Row>
      )}
      {upcoming.map(renderChange)}
      {upcomingCount > upcoming.length && <Text tone="muted">{andLaterDates(upcomingCount - upcoming.length)}</Text>}
      {notes.map(renderNote)}
      {noteCount > notes.length && <Text tone="muted">{andMoreNotes(noteCount - notes.length)}</Text>}
    </Section>
  );
};

export default Fate;
