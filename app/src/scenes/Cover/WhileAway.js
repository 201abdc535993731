import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Line, { Lines } from '../../components/layout/Line';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import { KINDS } from '../../components/records/kinds';
import { countKinds, describeCounts } from '../../rules/calendar/load';
import { acceptanceOf } from '../../rules/entities/parts/acceptable';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useOpenBetween } from '../../state/cover';

/** The hearings, meetings and deadlines that fall in an `absence`. Once that `isSaved`, its hearings can be handed over. */
const WhileAway = ({ absence, isSaved }) => {
  const go = useGo();
  const formats = useFormats();
  const today = useToday();
  const [limit, showMore] = useLimit(12, 50);
  const days = { from: absence.date < today ? today : absence.date, to: absence.lastDate ?? absence.date };
  const listings = useOpenBetween(days);
  if (!listings?.length) return null;

  const settledAs = ({ item, cover }) =>
    cover ? t`Covered by ${{ name: cover.name }}` : item.acceptedAway === acceptanceOf(item, absence) && t`Accepted`;
  const open = listings.filter((listing) => !settledAs(listing));
  const canHandOver = isSaved && open.some(({ item }) => item.entity === 'hearing');
  return (
    <Stack role="group" aria-label={t`While you are away`}>
      {open.length > 0 && (
        <Notice
          tone="warning"
          message={t`While you are away: ${{ counts: describeCounts(countKinds(open)) }}. Each stays in Needs attention until it is moved, covered or accepted.`}>
          {canHandOver && <Button compact kind="primary" label={t`Hand over`} onPress={() => go.open('HandOver', days)} />}
        </Notice>
      )}
      <Lines>
        {listings.slice(0, limit).map((listing) => {
          const { item, legalCase, date, time } = listing;
          return (
            <Line
              key={item.id}
              word={formats.weekdayAndDate(date)}
              ink={item.entity}
              when={time && formats.time(time)}
              title={joinParts(titleOf(item), settledAs(listing))}
              detail={legalCase?.title}
              onPress={() => go.open(KINDS[item.entity].screen, { id: item.id })}
            />
          );
        })}
        {listings.length > limit && (
          <Button compact kind="plain" icon="chevron-down" label={t`and ${{ count: listings.length - limit }} more`} onPress={showMore} />
        )}
      </Lines>
    </Stack>
  );
};

export default WhileAway;
