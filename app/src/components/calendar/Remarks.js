import { StyleSheet, View } from 'react-native';
import { runsOfRemarks } from '../../rules/calendar/load';
import { useFormats } from '../../state/core/locale';
import Icon from '../Icon';
import Stack from '../layout/Stack';
import Text from '../Text';

/** Under a month's grid, whose cells are too narrow for them: its holidays and absences by name. */
const Remarks = ({ days }) => {
  const { dayAndMonth } = useFormats();
  const runs = runsOfRemarks(days);
  if (!runs.length) return null;
  return (
    <Stack gap={2}>
      {runs.map(({ label, icon, tone, from, to }) => (
        <View key={`${from} ${label}`} style={styles.line}>
          <Icon name={icon} size={16} tone={tone} />
          <Text variant="detail" tone={tone}>
            {from === to ? dayAndMonth(from) : `${dayAndMonth(from)} – ${dayAndMonth(to)}`} · {label}
          </Text>
        </View>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 6 } });

export default Remarks;
