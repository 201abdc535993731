import { memo } from 'react';
import styled from 'styled-components/native';

const VARIANTS = {
  title: { size: 25, font: 'heavy' },
  heading: { size: 19, font: 'heavy' },
  strong: { size: 16, font: 'bold' },
  body: { size: 16, font: 'regular' },
  label: { size: 14, font: 'bold' },
  detail: { size: 14, font: 'regular' },
  caption: { size: 12, font: 'bold' },
};

export const typeStyle = (theme, variant = 'body') => ({
  fontFamily: theme.fonts[VARIANTS[variant].font],
  fontSize: VARIANTS[variant].size * theme.textScale,
});

/** `tone` is the name of a theme colour. */
const Text = ({ variant = 'body', tone = 'text', struck, centered, ...props }) => (
  <Words $variant={variant} $tone={tone} $struck={struck} $centered={centered} {...props} />
);

const Words = styled.Text`
  font-family: ${({ theme, $variant }) => typeStyle(theme, $variant).fontFamily};
  font-size: ${({ theme, $variant }) => typeStyle(theme, $variant).fontSize}px;
  line-height: ${({ theme, $variant }) => Math.round(typeStyle(theme, $variant).fontSize * 1.3)}px;
  color: ${({ theme, $tone }) => theme.colors[$tone]};
  text-align: ${({ $centered }) => ($centered ? 'center' : 'left')};
  text-decoration-line: ${({ $struck }) => ($struck ? 'line-through' : 'none')};
  flex-shrink: 1;
`;

export default memo(Text);
