import 'react-native-gesture-handler/jestSetup';

import registerRequireContext from 'babel-plugin-require-context-hook/register';

registerRequireContext();

// React captures a stack for each element that it creates, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;
// React calls this for each component that it renders, and the preset's mock would record every call.
performance.now = Date.now;

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-linking reads the URL scheme from the native manifest.
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `viewpair://${path}` }));
