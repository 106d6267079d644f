// The packages' index modules would add every weight to the bundle.
import overlockBlack from '@expo-google-fonts/overlock/Overlock_900Black.ttf';
import shantiRegular from '@expo-google-fonts/shanti/Shanti_400Regular.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Each family has one weight: setting `fontWeight` makes Android use the system font. */
export const fonts = { display: 'Overlock_900Black', body: 'Shanti_400Regular' } as const;

export const fontAssets = {
  [fonts.display]: overlockBlack,
  [fonts.body]: shantiRegular,
  ...Ionicons.font,
};

export const typography = {
  reading: { fontFamily: fonts.display, fontSize: 56, lineHeight: 64 },
  figure: { fontFamily: fonts.display, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24 },
  captionStrong: { fontFamily: fonts.display, fontSize: 14, lineHeight: 20 },
  bodyLarge: { fontFamily: fonts.body, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  tabLabel: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;
