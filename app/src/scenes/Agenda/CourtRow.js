import { plural, t } from '@lingui/core/macro';
import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLooks } from '../../components/calendar/looks';
import { STEPS_BY_ARROWS } from '../../components/controls/keyboard';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import { OpenBeside } from '../../components/layout/Card';
import { tagsOf } from '../../components/records/ItemFlags';
import { KINDS } from '../../components/records/kinds';
import Text from '../../components/Text';
import { nameOf } from '../../rules/calendar/clashes';
import { isDone, isInCourt } from '../../rules/calendar/courtList';
import { isCalledOff, kindOf } from '../../rules/items';
import { joinParts } from '../../rules/words/text';
import { useFormats, useLocale } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';

const describeSlot = (courts, time) => plural(courts, { one: `Overlap: due in # court at ${time}`, other: `Overlap: due in # courts at ${time}` });

/** What comes before a court's lines, or before those that are called for one `slot` in several `courts`. */
export const CourtHeading = ({ heading, count, slot, courts }) => {
  const formats = useFormats();
  const { fill } = useLooks();
  return slot ? (
    <View style={[styles.slot, fill.warningTint]}>
      <Icon name="layers-outline" size={14} tone="warning" />
      <Text variant="caption" tone="warning">
        {describeSlot(courts, formats.time(slot))}
      </Text>
    </View>
  ) : (
    <Text role="heading" variant="strong" tone="accent" style={styles.heading}>
      {heading} ({count})
    </Text>
  );
};

const isSameYear = (one, other) => one.slice(0, 4) === other.slice(0, 4);

/** Where it is heard has a line of its own only once there is more to say. */
const describeMatter = ({ item, legalCase, previousDate }, byCourt) => {
  const { ourSide, stage, number, court } = legalCase ?? {};
  const facts = joinParts(ourSide && t`For ${ourSide}`, item.purpose ?? stage);
  const where = joinParts(number, !byCourt && item.room, !byCourt && court);
  return ourSide || previousDate ? { facts, where } : { facts: joinParts(facts, where) };
};

const Line = ({ byCourt, ...listing }) => {
  const go = useGo();
  const { fill, border } = useLooks();
  const view = { formats: useFormats(), today: useToday(), inDay: true };
  const largeText = useLargeText();
  const { hour12 } = useLocale();
  const lines = largeText ? 3 : 1;
  const { item, legalCase, date, time, overlaps, inSlot, previousDate } = listing;
  const isOpenBeside = useContext(OpenBeside) === item.id;
  const { icon, screen, Control, liveTags } = KINDS[item.entity];
  const { title, subtitle, detail, untimed, tone } = kindOf(item).row(listing, view);
  const inCourt = isInCourt(listing);
  const struck = isCalledOff(item);
  const ink = tone || (isDone(listing) ? 'muted' : item.entity);
  const tags = tagsOf(listing, view);
  const { facts, where } = inCourt ? describeMatter(listing, byCourt) : { facts: joinParts(subtitle, detail) };

  return (
    <View aria-current={isOpenBeside || undefined} style={[styles.row, border.line, isOpenBeside && fill.accentTint]} {...STEPS_BY_ARROWS}>
      <Touchable style={[styles.main, largeText && styles.stacked]} {...go.to(screen, { id: item.id })}>
        <View style={[styles.when, hour12 && styles.wider, !inCourt && fill[`${ink}Tint`], inSlot && [styles.bracket, fill.warningTint]]}>
          {!inCourt && <Icon name={icon} size={16} tone={ink} />}
          {Boolean(time || !inCourt || listing.continues) && (
            <Text variant={time ? 'label' : 'caption'} tone={ink} struck={struck} centered>
              {time ? view.formats.time(time) : untimed}
            </Text>
          )}
          {inCourt && !time && !item.listNumber && <Icon name={icon} size={16} tone={ink} />}
          {Boolean(item.listNumber) && (
            <Text variant={time ? 'caption' : 'label'} tone={time ? 'muted' : ink} centered>
              {t`No. ${{ number: item.listNumber }}`}
            </Text>
          )}
        </View>
        <View style={styles.words}>
          <Text variant="label" tone={tone || (isDone(listing) ? 'muted' : 'text')} struck={struck} numberOfLines={lines}>
            {title}
          </Text>
          {Boolean(facts) && (
            <Text variant="detail" tone="muted" numberOfLines={lines}>
              {facts}
            </Text>
          )}
          {Boolean(where || previousDate) && (
            <View style={!largeText && styles.apart}>
              <Text variant="caption" tone="muted" numberOfLines={lines}>
                {where}
              </Text>
              {previousDate && (
                <Text variant="caption" tone="muted" style={styles.others}>
                  {t`Previous ${{ date: (isSameYear(previousDate, date) ? view.formats.dayAndMonth : view.formats.date)(previousDate) }}`}
                </Text>
              )}
            </View>
          )}
          {tags.length > 0 && (
            <View style={styles.tags}>
              {tags.map(({ label, tone: tagTone = 'accent' }) => (
                <Text key={label} variant="caption" tone={tagTone}>
                  {label}
                </Text>
              ))}
            </View>
          )}
          {overlaps && !(inSlot && overlaps.sameSlot) && (
            <View style={styles.clash}>
              <Text variant="caption" tone="warning" numberOfLines={1}>
                {t`Overlaps ${{ name: overlaps.rival.legalCase?.title ?? nameOf(overlaps.rival) }}`}
              </Text>
              {overlaps.others > 0 && (
                <Text variant="caption" tone="warning" style={styles.others}>
                  +{overlaps.others}
                </Text>
              )}
            </View>
          )}
          {liveTags?.(item)}
        </View>
      </Touchable>
      {Control && legalCase?.status !== 'archived' && <Control compact item={item} date={date} />}
    </View>
  );
};

/** A line of the court list. */
export const CourtRow = memo(Line);

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 4 },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -8,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
  },

  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8, borderTopWidth: 1 },
  main: { flex: 1, flexDirection: 'row', gap: 6, minHeight: 48, paddingVertical: 3, paddingRight: 4 },
  when: { minWidth: 58, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  wider: { minWidth: 70 },
  bracket: { marginVertical: -3, borderRadius: 0 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', paddingLeft: 8 },
  words: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', justifyContent: 'center' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  apart: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  clash: { flexDirection: 'row', gap: 4 },
  others: { flexShrink: 0 },
});
