/** One thing the network is told at each step: a whole number under `size`, or nothing. */
export interface Feature<Source> {
  name: string;
  size: number;
  read(source: Source): number | undefined;
}

/** The network's code for a feature with no value. A value's code is one more than the value. */
const UNKNOWN = 0;

export function readFeatures<Source>(
  features: readonly Feature<Source>[],
  source: Source,
): number[] {
  return features.map((feature) => {
    const value = feature.read(source);
    return value === undefined ? UNKNOWN : value + 1;
  });
}

export function oneOf<Source, Option>(
  name: string,
  options: readonly Option[],
  pick: (source: Source) => Option | undefined,
): Feature<Source> {
  return {
    name,
    size: options.length,
    read(source) {
      const option = pick(source);
      return option === undefined ? undefined : options.indexOf(option);
    },
  };
}

/** Several yes-or-no answers as one value, so that each combination is learnt apart. */
export function flags<Source>(
  name: string,
  count: number,
  answer: (source: Source) => boolean[] | undefined,
): Feature<Source> {
  return {
    name,
    size: 2 ** count,
    read: (source) => answer(source)?.reduce((value, flag) => 2 * value + Number(flag), 0),
  };
}

/** An amount, as the number of rising `edges` that it reaches. */
export function graded<Source>(
  name: string,
  edges: readonly number[],
  measure: (source: Source) => number | undefined,
): Feature<Source> {
  return {
    name,
    size: edges.length + 1,
    read(source) {
      const amount = measure(source);
      if (amount === undefined) return undefined;
      let grade = 0;
      while (amount >= edges[grade]) grade += 1;
      return grade;
    },
  };
}
