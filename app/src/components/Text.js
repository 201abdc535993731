import memoize from 'lodash/memoize';
import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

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

// Text and Stack are half of all that is drawn, so each of their few looks is a style sheet made once, not a styled component.
const looksIn = memoize((theme) =>
  memoize(
    (variant, tone, struck, centered) => {
      const type = typeStyle(theme, variant);
      const look = { ...type, lineHeight: Math.round(type.fontSize * 1.3), color: theme.colors[tone], flexShrink: 1 };
      return StyleSheet.create({ look: { ...look, textAlign: centered ? 'center' : 'left', textDecorationLine: struck ? 'line-through' : 'none' } })
        .look;
    },
    (...options) => options.join()
  )
);

/** `tone` is the name of a theme colour. */
const Text = ({ variant = 'body', tone = 'text', struck, centered, style, ...props }) => (
  <NativeText style={[looksIn(useTheme())(variant, tone, Boolean(struck), Boolean(centered)), style]} {...props} />
);

export default memo(Text);
