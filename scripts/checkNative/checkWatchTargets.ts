import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, XcodeProject } from '@bacons/xcode';

import { PROJECT_FILES } from './readProjectFile';

const APP_GROUP = 'group.app.pennyglass';

/** With the complications embedded in the phone app instead, the watch app would not install. */
const EMBEDDED_PRODUCTS = [
  { targetName: 'Pennyglass', product: 'PennyglassWatch.app' },
  { targetName: 'PennyglassWatch', product: 'PennyglassWatchWidgets.appex' },
];

const EXPECTED_FILE_TEXTS = {
  'ios/.targets/PennyglassWatch/generated.entitlements': APP_GROUP,
  'ios/.targets/PennyglassWatchWidgets/generated.entitlements': APP_GROUP,
  'targets/_shared/AppGroupStore.swift': APP_GROUP,
  'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json': 'watchos',
  'targets/watch/Localizable.xcstrings': 'watch.emptyMessage',
  'targets/watch-widget/Localizable.xcstrings': 'watch.emptyMessage',
};

function listEmbeddedProducts(project: XcodeProject, targetName: string): string[] {
  return project.rootObject.props.targets
    .filter((target) => target.props.name === targetName)
    .flatMap((target) => target.props.buildPhases)
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files)
    .flatMap((file) => file.props.fileRef?.props.path ?? []);
}

function hasText(filePath: string, expectedText: string): boolean {
  return existsSync(filePath) && readFileSync(filePath, 'utf8').includes(expectedText);
}

export function checkWatchTargets(projectDirectory: string): string[] {
  const project = XcodeProject.open(path.join(projectDirectory, PROJECT_FILES.xcodeProject));
  const missingProducts = EMBEDDED_PRODUCTS.filter(
    ({ targetName, product }) => !listEmbeddedProducts(project, targetName).includes(product)
  );
  const missingTexts = Object.entries(EXPECTED_FILE_TEXTS).filter(
    ([file, expectedText]) => !hasText(path.join(projectDirectory, file), expectedText)
  );
  return [
    ...missingProducts.map(
      ({ targetName, product }) => `${product} is not embedded in target=${targetName}`
    ),
    ...missingTexts.map(([file, expectedText]) => `${expectedText} is missing from file=${file}`),
  ];
}
