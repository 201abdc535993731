import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { useTap } from '../../state/ui/tapShield';
import Icon from '../Icon';
import { PRESSED_AT_ONCE } from './Touchable';

const IconButton = ({ icon, name, tone = 'accent', onPress, repeats, style, ...props }) => {
  const [tap] = useTap(onPress, repeats);
  const mark = () => <Icon name={icon} size={24} tone={tone} />;
  return (
    <PaperIconButton accessibilityLabel={name} icon={mark} hitSlop={0} style={[styles.target, style]} {...PRESSED_AT_ONCE} onPress={tap} {...props} />
  );
};

const styles = StyleSheet.create({ target: { width: 44, height: 44, margin: 0, borderRadius: 22 } });

export default IconButton;
