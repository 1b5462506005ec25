import 'react-native-gesture-handler/jestSetup';

import registerRequireContext from 'babel-plugin-require-context-hook/register';

registerRequireContext();

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-linking reads the URL scheme from the native manifest.
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `viewpair://${path}` }));
