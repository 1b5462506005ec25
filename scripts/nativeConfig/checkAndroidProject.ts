import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { queryAutolinking } from '@/scripts/nativeConfig/expoCommands';

/** Every permission of a release build, with `maxSdkVersion` where one applies. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION up to 32',
  'android.permission.ACCESS_FINE_LOCATION up to 32',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.CHANGE_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CAMERA',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.INTERNET',
  'android.permission.NEARBY_WIFI_DEVICES',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE up to 29',
  'com.android.vending.BILLING',
];

const EXPECTED_REMOVALS = [
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  'com.google.mlkit.vision.DEPENDENCIES',
];

const EXPECTED_USB_ACTIONS = [
  'android.hardware.usb.action.USB_ACCESSORY_ATTACHED',
  'android.hardware.usb.action.USB_DEVICE_ATTACHED',
];

const EXPECTED_GRADLE_PROPERTIES = [
  'android.minSdkVersion=29',
  'android.targetSdkVersion=36',
  'AsyncStorage_db_size_in_MB=200',
  'edgeToEdgeEnabled=true',
  'hermesEnabled=true',
  'newArchEnabled=true',
];

/** An element as xml2js parses it: attributes under `$`, and children under their tag names. */
type XmlElement = { $: Record<string, string> } & Record<string, unknown>;

function findElements(parents: XmlElement[], ...tagPath: string[]): XmlElement[] {
  if (tagPath.length === 0) return parents;
  const children = parents.flatMap((parent) => (parent[tagPath[0]] ?? []) as XmlElement[]);
  return findElements(children, ...tagPath.slice(1));
}

function getName(element: XmlElement): string {
  return element.$['android:name'];
}

function listRemovedNames(elements: XmlElement[]): string[] {
  return elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
}

async function readManifests(gradleDirectories: string[]): Promise<XmlElement[]> {
  const paths = gradleDirectories.map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'));
  const documents = await Promise.all(paths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return documents.map((document) => document.manifest as XmlElement);
}

/** The local modules and the npm libraries. Only Gradle can read the manifests of their Maven dependencies. */
function listLibraryDirectories(): string[] {
  type GradleProject = { sourceDir: string };
  const { modules } = queryAutolinking<{ modules: { projects: GradleProject[] }[] }>('resolve', 'android');
  const { dependencies } = queryAutolinking<{
    dependencies: Record<string, { platforms: { android: GradleProject } }>;
  }>('react-native-config', 'android');
  const expoProjects = modules.flatMap((module) => module.projects);
  const reactNativeProjects = Object.values(dependencies).map((dependency) => dependency.platforms.android);
  return [...expoProjects, ...reactNativeProjects].map((project) => project.sourceDir);
}

function checkPermissions(appManifest: XmlElement, libraryManifests: XmlElement[]): void {
  const appPermissions = findElements([appManifest], 'uses-permission');
  const removedNames = listRemovedNames(appPermissions);
  const replacedNames = appPermissions.filter((element) => element.$['tools:replace']).map(getName);
  const libraryPermissions = findElements(libraryManifests, 'uses-permission').filter(
    (element) => !replacedNames.includes(getName(element)),
  );

  const descriptions = [...appPermissions, ...libraryPermissions]
    .filter((element) => !removedNames.includes(getName(element)))
    .map((element) => [getName(element), element.$['android:maxSdkVersion']].filter(Boolean).join(' up to '));
  assert.deepEqual([...new Set(descriptions)].sort(), EXPECTED_PERMISSIONS);
}

function checkPrivacy(appManifest: XmlElement): void {
  const [application] = findElements([appManifest], 'application');
  const components = ['service', 'receiver', 'meta-data'].flatMap((tagName) => findElements([application], tagName));
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup is not false');
  assert.deepEqual(listRemovedNames(components), EXPECTED_REMOVALS);
}

function checkMainActivity(appManifest: XmlElement): void {
  const [activity] = findElements([appManifest], 'application', 'activity');
  assert.match(activity.$['android:configChanges'], /\bnavigation\b/);

  const actionNames = findElements([activity], 'intent-filter', 'action').map(getName);
  for (const actionName of EXPECTED_USB_ACTIONS) {
    assert(actionNames.includes(actionName), `The main activity has no intent filter for ${actionName}`);
    const metadata = findElements([activity], 'meta-data').find((element) => getName(element) === actionName);
    const filterPath = `modules/link/android/src/main/res/${metadata?.$['android:resource'].replace('@', '')}.xml`;
    assert(existsSync(filterPath), `The filter for ${actionName}, ${filterPath}, does not exist`);
  }
}

function checkCaptureService(libraryManifests: XmlElement[]): void {
  const services = findElements(libraryManifests, 'application', 'service');
  const service = services.find((element) => getName(element) === 'app.viewpair.media.service.CaptureService');
  assert.equal(service?.$['android:exported'], 'false', 'CaptureService is missing or exported');
  assert.equal(service.$['android:foregroundServiceType'], 'camera|microphone|mediaProjection');
}

function checkGradleProperties(projectDirectory: string): void {
  const lines = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8').split(/\r?\n/);
  for (const line of EXPECTED_GRADLE_PROPERTIES) assert(lines.includes(line), `gradle.properties lacks ${line}`);
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const [appManifest] = await readManifests([path.join(projectDirectory, 'android/app')]);
  const libraryManifests = await readManifests(listLibraryDirectories());

  checkPermissions(appManifest, libraryManifests);
  checkPrivacy(appManifest);
  checkMainActivity(appManifest);
  checkCaptureService(libraryManifests);
  checkGradleProperties(projectDirectory);
}
