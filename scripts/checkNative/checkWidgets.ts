import { WIDGETS } from '@core/widget/widgetCatalog';

import { readProjectFile } from './readProjectFile';

export function checkWidgets(projectDirectory: string): string[] {
  return Object.values(WIDGETS).flatMap(({ nativeName }) => {
    const expectations = [
      ['xcodeProject', ` ${nativeName}.swift in Sources`],
      ['widgetBundle', ` ${nativeName}()`],
      ['androidManifest', `<receiver android:name=".widget.${nativeName}"`],
    ] as const;
    return expectations
      .filter(
        ([file, expectedText]) => !readProjectFile(projectDirectory, file).includes(expectedText)
      )
      .map(([file]) => `${nativeName} is missing from file=${file}`);
  });
}
