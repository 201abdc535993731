import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import Card from '../../components/layout/Card';
import { useIsWideList } from '../../components/layout/ListBesideDetail';
import Stack from '../../components/layout/Stack';
import { KINDS } from '../../components/records/kinds';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { describeDateConflict } from '../../rules/items/flags';
import { describeMatch } from '../../rules/words/matches';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import { useIsPartial } from '../../state/download';

const tagOf = ({ legalCase, next, reviewOn, typed }, formats, today) => {
  if (legalCase?.status === 'archived') return { tone: 'muted', label: t`Archived` };
  if (reviewOn) return { tone: 'accent', icon: 'calendar-range', label: t`Review on ${{ date: formats.date(reviewOn) }}` };
  if (!next) return !typed && { tone: 'muted', label: t`Nothing ahead` };
  if (next.disputed) return { tone: 'danger', icon: 'alert', label: describeDateConflict(next.disputed, formats) };
  if (next.date < today) return { tone: 'danger', icon: 'alert-circle', label: t`Overdue since ${{ date: formats.date(next.date) }}` };
  return { tone: next.entity, icon: KINDS[next.entity].icon, label: `${describeEntity(next.entity).name()} ${formats.moment(next)}` };
};

/** One result of `useCaseList`. It is tighter than a Row, so that a phone shows six, and on a wide list is one line. */
const CaseRow = ({ onPress, onPressIn, ...result }) => {
  const { legalCase, found = [], typed } = result;
  const formats = useFormats();
  const today = useToday();
  const isNextUnknown = useIsPartial() && !result.next && legalCase?.status === 'active';
  const tag = !isNextUnknown && tagOf(result, formats, today);
  const across = useIsWideList();
  const facts = joinParts(legalCase?.number, legalCase?.client, legalCase?.court);
  return (
    <Card opens={(found[0] ?? legalCase).id}>
      <Touchable style={[styles.row, across && styles.across]} onPress={onPress} onPressIn={onPressIn}>
        <Text variant="strong" numberOfLines={2} style={across && styles.column}>
          {legalCase?.title ?? describeEntity(found[0].entity).title(found[0])}
        </Text>
        <Stack gap={2} fill={across}>
          {Boolean(facts) && (
            <Text variant="detail" tone="muted" numberOfLines={across ? 2 : 1}>
              {facts}
            </Text>
          )}
          {Boolean(typed) && (
            <Text variant="detail" tone="accent" numberOfLines={3}>
              {describeMatch(result, typed, formats)}
            </Text>
          )}
        </Stack>
        {(tag || across) && <Stack style={across && styles.tag}>{tag && <Tag {...tag} />}</Stack>}
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 7, paddingHorizontal: 14, borderRadius: 16 },
  across: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  column: { flex: 1 },
  tag: { width: 210 },
});

export default CaseRow;
