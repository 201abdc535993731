import { CommonActions, NavigationContext, StackActions } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useRef } from 'react';

/** True inside the list that a tablet shows beside its detail. */
export const InListPane = createContext(false);

/** `readAhead(name, params)` starts the reads of a route's screen. */
export const ReadAhead = createContext(() => {});

/** The navigation whose focus tells whether the caller is on screen. A list pane is, for as long as its tab is. */
export const useShowingNavigation = () => {
  const navigation = useContext(NavigationContext);
  return useContext(InListPane) ? navigation.getParent() : navigation;
};

export const useGo = () => {
  const navigation = useContext(NavigationContext);
  const inListPane = useContext(InListPane);
  const readAhead = useContext(ReadAhead);
  // Aimed so, an action acts on the caller's own screen or, when that has been left meanwhile, on none.
  const onOwnScreen = (action) => navigation.dispatch({ ...action, target: navigation.getState().key });
  /** From a list pane, the screen takes the place of the detail. The second tap of a double tap opens nothing. */
  const open = (name, params) => {
    if (inListPane) navigation.dispatch((state) => CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name, params }] }));
    else if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
  return {
    open,
    /** The props of a control that opens a screen, whose data is read while the finger is down. */
    to: (name, params) => ({ onPressIn: () => readAhead(name, params), onPress: () => open(name, params) }),
    replace: (name, params) => onOwnScreen(StackActions.replace(name, params)),
    back: () => (inListPane ? navigation.goBack() : onOwnScreen(StackActions.pop())),
  };
};

const waiting = new Map();

/** Route parameters cannot hold functions, so a screen that wants an answer from the next passes it this token. */
export const useHandBack = (receive) => {
  const token = useId();
  const latest = useRef();
  useEffect(() => {
    latest.current = receive;
  });
  useEffect(() => {
    waiting.set(token, latest);
    return () => waiting.delete(token);
  }, [token]);
  return token;
};

export const handBack = (token, value) => waiting.get(token)?.current(value);
