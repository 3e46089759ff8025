import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_FILES = {
  xcodeProject: 'ios/Pennyglass.xcodeproj/project.pbxproj',
  infoPlist: 'ios/Pennyglass/Info.plist',
  entitlements: 'ios/Pennyglass/Pennyglass.entitlements',
  widgetBundle: 'ios/ExpoWidgetsTarget/index.swift',
  androidManifest: 'android/app/src/main/AndroidManifest.xml',
};

export function readProjectFile(
  projectDirectory: string,
  name: keyof typeof PROJECT_FILES
): string {
  return readFileSync(path.join(projectDirectory, PROJECT_FILES[name]), 'utf8');
}
