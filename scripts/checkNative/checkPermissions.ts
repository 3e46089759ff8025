import { readProjectFile } from './readProjectFile';

const UNUSED_IOS_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSSupportsLiveActivities',
  'aps-environment',
];

/** A library or Expo's template requests these, so the app's manifest has to remove them. */
const UNUSED_ANDROID_PERMISSIONS = ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

export function checkPermissions(projectDirectory: string): string[] {
  const iosDeclarations =
    readProjectFile(projectDirectory, 'infoPlist') +
    readProjectFile(projectDirectory, 'entitlements');
  const declaredKeys = UNUSED_IOS_KEYS.filter((key) => iosDeclarations.includes(key));

  const manifest = readProjectFile(projectDirectory, 'androidManifest');
  const requestedPermissions = UNUSED_ANDROID_PERMISSIONS.filter(
    (permission) => !manifest.includes(`"android.permission.${permission}" tools:node="remove"`)
  );
  return [
    ...declaredKeys.map((key) => `The iOS project declares ${key}`),
    ...requestedPermissions.map(
      (permission) => `AndroidManifest.xml does not remove ${permission}`
    ),
  ];
}
