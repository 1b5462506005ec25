import { withBuildProperties } from 'expo-build-properties';
import type { ExpoConfig } from 'expo/config';

const DEPLOYMENT_TARGET = '17.0';

export default function withIos(config: ExpoConfig): ExpoConfig {
  config.ios = { ...config.ios, deploymentTarget: DEPLOYMENT_TARGET };
  // An app built with Xcode 27 crashes at launch without scenes.
  return withBuildProperties(config, { ios: { enableSceneSupport: true } });
}
