import { DART_COUNTS, type DartCount } from '../match';

export type Segment = Readonly<{
  label: string;
  /** 1 to 20, or 25 for the bull. */
  number: number;
  multiplier: 1 | 2 | 3;
  points: number;
}>;

export const BULL_NUMBER = 25;
export const MAX_VISIT_TOTAL = 180;

const NUMBERS = Array.from({ length: 20 }, (_, index) => 20 - index);

function createRing(prefix: string, multiplier: Segment['multiplier']): Segment[] {
  return NUMBERS.map((number) => ({
    label: `${prefix}${number}`,
    number,
    multiplier,
    points: number * multiplier,
  }));
}

export const SEGMENTS: readonly Segment[] = [
  ...createRing('S', 1),
  ...createRing('D', 2),
  ...createRing('T', 3),
  { label: '25', number: BULL_NUMBER, multiplier: 1, points: 25 },
  { label: 'BULL', number: BULL_NUMBER, multiplier: 2, points: 50 },
];

const DOUBLES = SEGMENTS.filter((segment) => segment.multiplier === 2);

export function getFinishingSegments(doubleOut: boolean): readonly Segment[] {
  return doubleOut ? DOUBLES : SEGMENTS;
}

/** Returns every total reachable from `totals` with one more dart, which may miss. */
function addDart(totals: ReadonlySet<number>): Set<number> {
  const result = new Set(totals);
  for (const total of totals) {
    for (const segment of SEGMENTS) result.add(total + segment.points);
  }
  return result;
}

const NO_DART_TOTALS = new Set([0]);
const ONE_DART_TOTALS = addDart(NO_DART_TOTALS);

/** The totals that the darts before the nth dart of a visit can make. */
const TOTALS_BEFORE_DART: Readonly<Record<DartCount, ReadonlySet<number>>> = {
  1: NO_DART_TOTALS,
  2: ONE_DART_TOTALS,
  3: addDart(ONE_DART_TOTALS),
};

const THREE_DART_TOTALS = addDart(TOTALS_BEFORE_DART[3]);

/** Lists the dart counts that can finish from `remaining`. Empty if there is no finish. */
export function getFinishDartCounts(remaining: number, doubleOut: boolean): DartCount[] {
  return DART_COUNTS.filter((dartCount) =>
    getFinishingSegments(doubleOut).some((last) =>
      TOTALS_BEFORE_DART[dartCount].has(remaining - last.points),
    ),
  );
}

export function isPossibleTotal(total: number): boolean {
  return THREE_DART_TOTALS.has(total);
}
