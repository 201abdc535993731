import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import styled from 'styled-components/native';

export const ADD_BUTTON_CLEARANCE = 92;
const LABEL_HEIGHT = 40;

/** `reveal(view)` scrolls the page to something on it. */
export const Reveal = createContext();

/** Scrolling content at a readable width. */
const Page = ({ underAddButton, children }) => {
  const scroll = useRef();
  const content = useRef();

  const reveal = useCallback(
    (view) => view?.measureLayout(content.current, (_, y) => scroll.current?.scrollTo({ y: Math.max(0, y - LABEL_HEIGHT) })),
    []
  );

  // The page shrinks when the keyboard opens, which may leave the field below its new foot.
  const revealFocusedField = useCallback(() => {
    if (Keyboard.isVisible()) reveal(TextInput.State.currentlyFocusedInput());
  }, [reveal]);

  // iOS shrinks it first, and calls the keyboard visible only once it has slid in.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <Content ref={content} collapsable={false} $bottom={underAddButton ? ADD_BUTTON_CLEARANCE : 24}>
        <Reveal value={reveal}>{children}</Reveal>
      </Content>
    </ScrollView>
  );
};

const Content = styled.View`
  width: 100%;
  max-width: 760px;
  align-self: center;
  gap: 16px;
  padding: 16px 16px ${({ $bottom }) => $bottom}px;
`;

export default Page;
