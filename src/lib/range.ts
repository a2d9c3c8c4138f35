export interface Range {
  min: number;
  max: number;
}

/** Accepts any number of `values`; spreading a large array into Math.min overflows the stack. */
export function getRange(values: readonly number[]): Range {
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}
