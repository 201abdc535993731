import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { isTicked } from '../../rules/import/changes';
import { describeChange } from '../../rules/import/changeWords';
import { useFormats } from '../../state/core/locale';
import PagedSection from './PagedSection';

const Change = ({ change, onChange }) => {
  const { label, before, after } = describeChange(change, useFormats());
  const { about, ticked } = change;
  return (
    <Line
      role="checkbox"
      aria-checked={ticked}
      aria-label={before ? t`${about}. ${label}: from ${before} to ${after}` : t`${about}. ${label}: ${after}`}
      onPress={() => onChange(!ticked)}>
      <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} tone={ticked ? 'accent' : 'muted'} />
      <Stack fill gap={2}>
        <Text variant="detail" tone="muted">
          {label}
        </Text>
        <Text>
          {Boolean(before) && (
            <>
              <Text tone={ticked ? 'muted' : undefined} struck={ticked && !after.startsWith(before)}>
                {before}
              </Text>
              {' → '}
            </>
          )}
          <Text tone={ticked ? 'accent' : 'muted'}>{after}</Text>
        </Text>
      </Stack>
    </Line>
  );
};

const tickOf = ({ key, excludes }, ticked) => ({ [key]: ticked, ...(excludes && { [excludes]: ticked ? false : undefined }) });

/** What the file would change, old beside new. `onAnswer(index, answer)` parts an event from the item that it was taken for. */
const Changes = ({ changes: planned, ticks, onChange, onAnswer }) => {
  // A tick shows at once, while a long file is still being planned again.
  const changes = planned.map((change) => ({ ...change, ticked: isTicked(change, ticks) }));
  const formats = useFormats();
  // Of a new date and a move, one is enough.
  const tickedKeys = new Set(changes.filter(({ ticked }) => ticked).map(({ key }) => key));
  const open = changes.filter(({ ticked, excludes, values }) => !ticked && !tickedKeys.has(excludes) && !(excludes && values));
  const tickAll = () => onChange({ ...ticks, ...Object.fromEntries((open.length ? open : changes).map(({ key }) => [key, open.length > 0])) });
  const renderGroup = ([about, some]) => (
    <Row key={about} title={about}>
      {some.map((change) => (
        <Change key={change.key} change={change} onChange={(ticked) => onChange({ ...ticks, ...tickOf(change, ticked) })} />
      ))}
      {uniqBy(
        some.filter(({ twinOf, record }) => twinOf && record),
        'twinOf.index'
      ).map(({ twinOf: { index, answer }, record }) => (
        <Button
          key={index}
          compact
          kind="plain"
          label={t`Import the event of ${{ date: formats.dayAndMonth(record.date) }} separately`}
          onPress={() => onAnswer(index, answer)}
        />
      ))}
    </Row>
  );
  return (
    <PagedSection label={t`Changes to what you have`} items={changes} renderPage={(page) => Object.entries(groupBy(page, 'about')).map(renderGroup)}>
      <Text variant="detail" tone="muted">{t`Only what is ticked changes. Whatever would replace an entry of yours starts unticked.`}</Text>
      {changes.length > 1 && <Button compact label={open.length ? t`Tick all` : t`Untick all`} onPress={tickAll} />}
    </PagedSection>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 4px 0;
`;

export default Changes;
