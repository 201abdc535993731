import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import { useLimit } from '../../state/core/records';
import { useHistory } from '../../state/history';
import HistoryLine from './HistoryLine';

const Lines = ({ id }) => {
  const { lines = [], related } = useHistory(id) ?? {};
  const [limit, showMore] = useLimit(20);
  const hasOtherDates = lines.some(({ item }) => item.entity === 'hearing' && item.id !== id);
  return (
    <>
      {lines.length > limit && <Button compact kind="plain" icon="chevron-up" label={t`Show earlier`} onPress={showMore} />}
      <Stack role="list" aria-label={t`History`} gap={0}>
        {lines.slice(-limit).map((line) => (
          <HistoryLine key={`${line.item.id} ${line.id}`} line={line} related={related} namesDate={hasOtherDates && line.item.entity === 'hearing'} />
        ))}
      </Stack>
    </>
  );
};

/** Folded, and read only once it is opened. */
const HistorySection = ({ item }) => (
  <Section label={t`History`} startsOpen={false}>
    <Lines id={item.id} />
  </Section>
);

export default HistorySection;
