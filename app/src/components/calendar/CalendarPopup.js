import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDate } from '../../state/agenda';
import Button from '../controls/Button';
import MomentInput from '../controls/MomentInput';
import Popup from '../layout/Popup';
import Stack from '../layout/Stack';
import DiaryCalendar from '../records/DiaryCalendar';

/** The diary's calendar over a screen. A tap on a day shows what it holds, or with `closesOnChoice` is the answer. */
const CalendarPopup = ({ title, value, onChoose, onClose, closesOnChoice, ...props }) => {
  const [date, setDate] = useState(value);
  const choose = (chosen) => {
    onClose();
    onChoose(chosen);
  };
  return (
    <Popup title={title} onClose={onClose}>
      <DiaryCalendar steady value={date} onChange={closesOnChoice ? choose : setDate} closesOnChoice={closesOnChoice} {...props} />
      <View style={styles.foot}>
        <Stack style={styles.input}>
          <MomentInput mode="date" name={t`Chosen date`} value={date} onChange={setDate} />
        </Stack>
        <Button kind="primary" label={t`Choose`} disabled={!isDate(date)} style={styles.button} onPress={() => choose(date)} />
      </View>
    </Popup>
  );
};

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  input: { flexGrow: 1 },
  button: { flexGrow: 1 },
});

export default CalendarPopup;
