import { t } from '@lingui/core/macro';
import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { memo, useContext } from 'react';
import styled from 'styled-components/native';
import { ReadAhead } from '../../state/core/navigation';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Toast from '../Toast';
import UpdateOffer from '../UpdateOffer';

/** Its label keeps one size, as the system's do: five of them cannot grow on a phone. */
const Tab = memo(({ name, root, title, icon, selected, navigation }) => {
  const container = useContext(NavigationContainerRefContext);
  const readAhead = useContext(ReadAhead);
  const tone = selected ? 'accent' : 'muted';
  const choose = () => {
    // After a change of language, only the root's state has the stacks' keys.
    const { key, routes } = container.getRootState();
    const stack = routes.find((route) => route.name === name).state;
    if (!selected) navigation.dispatch({ ...CommonActions.navigate(name), target: key });
    // The stack would do this itself on 'tabPress', but a frame later, and so close a screen that was opened meanwhile.
    else if (stack?.index > 0) navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
  };
  return (
    <Target role="tab" repeats aria-label={title} aria-selected={selected} onPressIn={() => readAhead(root)} onPress={choose}>
      <Mark $selected={selected}>
        <Icon name={icon} tone={tone} />
      </Mark>
      <Label variant="caption" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {title}
      </Label>
    </Target>
  );
});

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const shown = state.routes[state.index].name;
  return (
    <>
      <UpdateOffer />
      <Toast open={(screen, params) => navigation.navigate(shown, { screen, params })} />
      <Bar role="tablist" aria-label={t`Sections`} $bottom={insets.bottom}>
        {state.routes.map(({ key, name }) => {
          const { title, icon, root } = descriptors[key].options;
          return <Tab key={key} name={name} root={root} title={title} icon={icon} selected={name === shown} navigation={navigation} />;
        })}
      </Bar>
    </>
  );
};

const Bar = styled.View`
  flex-direction: row;
  justify-content: center;
  padding-bottom: ${({ $bottom }) => $bottom}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.line};
  background-color: ${({ theme }) => theme.colors.sheet};
`;

// A tab with a long name takes room from the others.
const Target = styled(Touchable)`
  flex: 1 1 auto;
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
