import { getStandardLicenseText, type LicenseNotice } from '@/scripts/licenses/licenseNotice';

interface NativeLibrary extends Omit<LicenseNotice, 'text'> {
  /** For a license whose text starts with a copyright notice. */
  copyrightHolder?: string;
}

const META = 'Meta Platforms, Inc. and affiliates';

/** What Gradle and CocoaPods add for React Native, the Expo packages and modules/. No lockfile here lists them. */
const OPEN_SOURCE_LIBRARIES: NativeLibrary[] = [
  { name: 'Boost', license: 'BSL-1.0' },
  { name: 'double-conversion', license: 'BSD-3-Clause', copyrightHolder: 'the V8 project authors' },
  { name: 'fast_float', license: 'MIT', copyrightHolder: 'The fast_float authors' },
  { name: 'fmt', license: 'MIT', copyrightHolder: 'Victor Zverovich and {fmt} contributors' },
  { name: 'Folly', license: 'Apache-2.0' },
  { name: 'glog', license: 'BSD-3-Clause', copyrightHolder: 'Google Inc.' },
  { name: 'Hermes', license: 'MIT', copyrightHolder: META },
  { name: 'Yoga', license: 'MIT', copyrightHolder: META },
  { name: 'AndroidX and CameraX', license: 'Apache-2.0', platform: 'android' },
  { name: 'Apache Commons Codec and IO', license: 'Apache-2.0', platform: 'android' },
  { name: 'Brotli', license: 'MIT', platform: 'android', copyrightHolder: 'the Brotli Authors' },
  { name: 'Device Year Class', license: 'BSD-3-Clause', platform: 'android', copyrightHolder: 'Facebook, Inc.' },
  { name: 'fbjni and SoLoader', license: 'Apache-2.0', platform: 'android' },
  { name: 'Fresco', license: 'MIT', platform: 'android', copyrightHolder: META },
  { name: 'Guava', license: 'Apache-2.0', platform: 'android' },
  { name: 'Kotlin and kotlinx.coroutines', license: 'Apache-2.0', platform: 'android' },
  { name: 'Material Components for Android', license: 'Apache-2.0', platform: 'android' },
  { name: 'OkHttp, Okio and zstd-kmp', license: 'Apache-2.0', platform: 'android' },
  { name: 'Pika', license: 'MIT', platform: 'android' },
  { name: 'Zstandard', license: 'BSD-3-Clause', platform: 'android', copyrightHolder: META },
  { name: 'ZXingObjC', license: 'Apache-2.0', platform: 'ios' },
];

const PROPRIETARY_NOTICES: LicenseNotice[] = [
  {
    name: 'Google Play Billing and Play services',
    license: 'Android Software Development Kit License',
    platform: 'android',
    text: 'Google publishes this license at https://developer.android.com/studio/terms',
  },
  {
    name: 'ML Kit Barcode Scanning',
    license: 'ML Kit Terms of Service',
    platform: 'android',
    text: 'Google publishes these terms at https://developers.google.com/ml-kit/terms',
  },
];

export function createNativeNotices(): LicenseNotice[] {
  const openSourceNotices = OPEN_SOURCE_LIBRARIES.map(({ copyrightHolder, ...library }) => {
    const text = getStandardLicenseText(library.license);
    return { ...library, text: copyrightHolder ? `Copyright (c) ${copyrightHolder}\n\n${text}` : text };
  });
  return [...openSourceNotices, ...PROPRIETARY_NOTICES];
}
