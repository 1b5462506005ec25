import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/components/App';
import { createNativePlatform } from '@/platform/createNativePlatform';
import { createAppRuntime } from '@/services/createAppRuntime';

const runtime = createAppRuntime(createNativePlatform());
const { KeyCapture } = runtime.platform.hardwareKeys;

function Root(): ReactElement {
  return (
    <>
      <App runtime={runtime} />
      <KeyCapture />
    </>
  );
}

registerRootComponent(Root);
