import { CommonActions, StackActions } from '@react-navigation/native';
import styled from 'styled-components/native';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Toast from '../Toast';
import UpdateOffer from '../UpdateOffer';

/** Its labels keep one size, as the system's do: five of them cannot grow on a phone. */
const TabBar = ({ state, descriptors, navigation, insets }) => (
  <>
    <UpdateOffer />
    <Toast open={(screen, params) => navigation.navigate(state.routes[state.index].name, { screen, params })} />
    <Bar role="tablist" aria-label="Sections" $bottom={insets.bottom}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'muted';
        const choose = () => {
          if (!selected) navigation.dispatch({ ...CommonActions.navigate(route.name), target: state.key });
          // The stack would do this itself on 'tabPress', but a frame later, and so close a screen that was opened meanwhile.
          else if (route.state?.index > 0) navigation.dispatch({ ...StackActions.popToTop(), target: route.state.key });
        };
        return (
          <Tab key={route.key} role="tab" repeats aria-label={title} aria-selected={selected} onPress={choose}>
            <Mark $selected={selected}>
              <Icon name={icon} tone={tone} />
            </Mark>
            <Label variant="caption" tone={tone} allowFontScaling={false} numberOfLines={1}>
              {title}
            </Label>
          </Tab>
        );
      })}
    </Bar>
  </>
);

const Bar = styled.View`
  flex-direction: row;
  justify-content: center;
  padding-bottom: ${({ $bottom }) => $bottom}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.line};
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Tab = styled(Touchable)`
  flex: 1;
  max-width: 140px;
  align-items: center;
  gap: 2px;
  padding: 6px 0;
`;

const Mark = styled.View`
  padding: 3px 16px;
  border-radius: 14px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.accentTint : 'transparent')};
`;

const Label = styled(Text)`
  font-size: 12px;
  line-height: 16px;
`;

export default TabBar;
