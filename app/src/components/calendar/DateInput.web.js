import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../controls/IconButton';
import MomentInput from '../controls/MomentInput';
import Touchable from '../controls/Touchable';
import { useLooks } from './looks';
import Picture from './Picture';

/** The calendar's button lies over the browser's own. With children, the field shows only while the keyboard is in it. */
const DateInput = ({ name, onTouch, onOpen, children, ...props }) => {
  const { fill } = useLooks();
  const [typing, setTyping] = useState(false);
  const input = <MomentInput mode="date" name={name} {...props} />;
  const opens = t`Calendar for ${name}`;
  if (children) {
    return (
      <View>
        <Touchable style={styles.face} onPressIn={onTouch} onPress={onOpen}>
          <Picture name={opens}>{children}</Picture>
        </Touchable>
        <View style={[styles.over, !typing && styles.unseen]} onFocus={() => setTyping(true)} onBlur={() => setTyping(false)}>
          {input}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.face}>
      {input}
      <IconButton icon="calendar-month-outline" name={opens} style={[styles.button, fill.sheet]} onPressIn={onTouch} onPress={onOpen} />
    </View>
  );
};

const styles = StyleSheet.create({
  face: { justifyContent: 'center' },
  button: { position: 'absolute', right: 2, borderRadius: 10 },
  over: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 200, justifyContent: 'center' },
  unseen: { opacity: 0, pointerEvents: 'none' },
});

export default DateInput;
