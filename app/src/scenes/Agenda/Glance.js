import { StyleSheet, View } from 'react-native';
import GridText from '../../components/calendar/GridText';
import { useLooks } from '../../components/calendar/looks';
import Icon from '../../components/Icon';
import { KINDS } from '../../components/records/kinds';
import { COVER_MARK } from '../../rules/calendar/spread';

/** The mark of a listing's `glanceAt`: a warning or its cover where there is one, and else its kind's icon. */
export const Mark = ({ entity, tone, warning, covered, size = 13 }) =>
  warning || covered ? (
    <View role="img" aria-label={warning || covered}>
      <Icon name={warning ? 'alert' : COVER_MARK.icon} size={size} tone={warning && tone !== 'danger' ? 'warning' : tone} />
    </View>
  ) : (
    <Icon name={KINDS[entity].icon} size={size} tone={tone} />
  );

/** One line of a narrow column: an item on its kind's colour, or a holiday or absence. */
export const Strip = ({ icon, title, ...mark }) => {
  const { fill } = useLooks();
  return (
    <View style={[styles.strip, fill[`${mark.tone}Tint`]]}>
      {icon ? <Icon name={icon} size={12} tone={mark.tone} /> : <Mark size={12} {...mark} />}
      <GridText tone={mark.tone}>{title}</GridText>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 17, paddingHorizontal: 3, borderRadius: 5 },
});
