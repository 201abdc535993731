import { View } from 'react-native';

/** Inside a button: numbers, marks and cut-off words that say nothing read aloud, as one picture whose `name` names the button. */
const Picture = ({ name, ...props }) => <View role="img" aria-label={name} {...props} />;

export default Picture;
