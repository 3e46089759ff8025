import { readProjectFile } from './readProjectFile';

/** A library's manifest requests the microphone, so the app's manifest has to remove it. */
const REMOVED_PERMISSION = '"android.permission.RECORD_AUDIO" tools:node="remove"';

export function checkPermissions(projectDirectory: string): string[] {
  const problems = [];
  if (readProjectFile(projectDirectory, 'infoPlist').includes('NSMicrophoneUsageDescription')) {
    problems.push('Info.plist has NSMicrophoneUsageDescription');
  }
  if (!readProjectFile(projectDirectory, 'androidManifest').includes(REMOVED_PERMISSION)) {
    problems.push('AndroidManifest.xml does not remove RECORD_AUDIO');
  }
  return problems;
}
