import type { DatedRate } from './dailyRate';

/** Devaluations reach 10 (LBP) to 40 (IRR) times in one step, so a smaller step is a real move. */
const MIN_STEP_RATIO = 50;

export interface Redenomination {
  /** The first date in the new unit. */
  date: string;
  /** The power of ten that converts an earlier rate to the new unit. */
  factor: number;
}

/** Finds the steps in `points`, oldest first, at which a currency dropped zeros and kept its code. */
export function findRedenominations(points: DatedRate[]): Redenomination[] {
  return points.flatMap(({ date, rate }, index) => {
    const ratio = rate / (points[index - 1]?.rate ?? rate);
    if (Math.max(ratio, 1 / ratio) < MIN_STEP_RATIO) return [];
    return { date, factor: 10 ** Math.round(Math.log10(ratio)) };
  });
}
