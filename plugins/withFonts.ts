import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** iOS knows an embedded font by its PostScript name, so Android and the styles use that name too. */
const FONTS = [
  { fontFamily: 'Inter-Regular', weight: 400, path: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf' },
  { fontFamily: 'Inter-Medium', weight: 500, path: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf' },
  { fontFamily: 'Inter-SemiBold', weight: 600, path: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf' },
  { fontFamily: 'Inter-Bold', weight: 700, path: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf' },
  {
    fontFamily: 'MaterialIcons-Regular',
    weight: 400,
    path: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
  },
];

/** Embeds the fonts in the native projects, so that the first screen waits for none of them. */
const withFonts: ConfigPlugin = (config) => {
  const ios = { fonts: FONTS.map(({ path }) => path) };
  const android = {
    fonts: FONTS.map(({ fontFamily, ...definition }) => ({ fontFamily, fontDefinitions: [definition] })),
  };
  return withPlugins(config, [['expo-font', { ios, android }]]);
};

export default withFonts;
