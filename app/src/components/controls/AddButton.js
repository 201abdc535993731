import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useTheme } from 'styled-components/native';
import { useTap } from '../../state/ui/tapShield';
import Icon from '../Icon';

const plus = () => <Icon name="plus" size={30} tone="onAdd" />;

/** The round button that floats over a list, or is `docked` in a bar. */
const AddButton = ({ name, docked, onPress }) => {
  const [tap] = useTap(onPress);
  const style = [styles.disc, !docked && styles.floating, { backgroundColor: useTheme().colors.add }];
  return <FAB mode="flat" animated={false} style={style} customSize={docked ? 52 : 60} icon={plus} accessibilityLabel={name} onPress={tap} />;
};

const styles = StyleSheet.create({ disc: { borderRadius: 30 }, floating: { position: 'absolute', right: 16, bottom: 16 } });

export default AddButton;
