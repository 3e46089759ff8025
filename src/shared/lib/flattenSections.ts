interface Section<Value> {
  title: string | null;
  values: Value[];
}

export interface SectionRow<Value> {
  value: Value;
  sectionTitle: string | null;
  isFirst: boolean;
  isLast: boolean;
}

/** Turns sections into the flat data of a FlashList, whose items each render as a `GroupedRow`. */
export function flattenSections<Value>(sections: Section<Value>[]): SectionRow<Value>[] {
  return sections.flatMap(({ title, values }) =>
    values.map((value, index) => ({
      value,
      sectionTitle: title,
      isFirst: index === 0,
      isLast: index === values.length - 1,
    }))
  );
}
