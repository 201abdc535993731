import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

const shared = {
  band: '#007e70',
  pill: '#0d5b54',
  onBand: '#ffffff',
  add: '#ae1d20',
  onAdd: '#ffffff',
  scrim: 'rgba(10, 16, 26, 0.55)',
  paper: '#ffffff',
};

const light = {
  ...shared,
  sheet: '#ffffff',
  card: '#f4f5f8',
  line: '#dcdfe6',
  outline: '#848b99',
  text: '#1e2437',
  muted: '#5a6272',
  accent: '#00695e',
  accentTint: '#e0f2ef',
  onAccent: '#ffffff',
  danger: '#ae1d20',
  dangerTint: '#fcebeb',
  warning: '#7a4b00',
  warningTint: '#fdf2d9',
  hearing: '#00695e',
  hearingTint: '#e0f2ef',
  meeting: '#2c4fa8',
  meetingTint: '#e6ecfb',
  deadline: '#8a3a12',
  deadlineTint: '#fbeadf',
  personalEntry: '#6a3d9a',
  personalEntryTint: '#f0e8f9',
};

const dark = {
  ...shared,
  band: '#0d5b54',
  pill: '#07332f',
  sheet: '#14181f',
  card: '#212731',
  line: '#343c49',
  outline: '#7d8696',
  text: '#eef0f4',
  muted: '#a9b1bf',
  accent: '#5fd4c4',
  accentTint: '#15352f',
  onAccent: '#062622',
  danger: '#ff9a9c',
  dangerTint: '#3d1c1f',
  warning: '#f2c66d',
  warningTint: '#382c12',
  hearing: '#5fd4c4',
  hearingTint: '#15352f',
  meeting: '#a3bcff',
  meetingTint: '#1e2a4a',
  deadline: '#f7b48b',
  deadlineTint: '#3d2617',
  personalEntry: '#d2b3f7',
  personalEntryTint: '#2f2342',
};

const fonts = { regular: 'Figtree-Regular', bold: 'Figtree-SemiBold', heavy: 'Figtree-ExtraBold' };

export const createTheme = (isDark, textScale) => {
  const colors = isDark ? dark : light;
  const paper = isDark ? MD3DarkTheme : MD3LightTheme;
  const navigation = isDark ? DarkTheme : DefaultTheme;
  return {
    isDark,
    colors,
    fonts,
    textScale,
    paper: {
      ...paper,
      fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
      colors: {
        ...paper.colors,
        primary: colors.accent,
        onPrimary: colors.onAccent,
        surface: colors.sheet,
        surfaceVariant: colors.line,
        onSurface: colors.text,
        inverseSurface: colors.text,
        inverseOnSurface: colors.sheet,
        inversePrimary: isDark ? light.accent : dark.accent,
        error: colors.danger,
      },
    },
    navigation: {
      ...navigation,
      colors: { ...navigation.colors, primary: colors.accent, background: colors.sheet, card: colors.sheet, text: colors.text, border: colors.line },
    },
  };
};
