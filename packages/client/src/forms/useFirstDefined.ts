import { useState } from 'react';

/** Returns the first defined `value`, so that an editor keeps its record when sync changes or deletes it. */
export function useFirstDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState(value);
  if (firstValue === undefined && value !== undefined) setFirstValue(value);
  return firstValue ?? value;
}
