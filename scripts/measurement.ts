/** One figure that `npm run eval` or `npm run benchmark` reports. */
export interface Measurement {
  name: string;
  value: number;
  unit: string;
  /** Bounds that `value` must meet. A measurement without bounds is informational. */
  minimum?: number;
  maximum?: number;
}

export type MeasurementSuites = Record<string, () => Measurement[] | Promise<Measurement[]>>;

function meetsTarget({ value, minimum = -Infinity, maximum = Infinity }: Measurement): boolean {
  return value >= minimum && value <= maximum;
}

function formatRow(measurement: Measurement): string {
  const { name, value, unit, minimum, maximum } = measurement;
  const bounds = [minimum === undefined ? '' : `≥ ${minimum}`, maximum === undefined ? '' : `≤ ${maximum}`];
  const target = bounds.join(' ').trim() + (meetsTarget(measurement) ? '' : ' (missed)');
  const roundedValue = value >= 100 ? Math.round(value) : Number(value.toPrecision(4));
  return `| ${name} | ${roundedValue.toLocaleString('en-US')} ${unit} | ${target} |`;
}

/**
 * Runs the suites in `selectedNames`, or all of them when it is empty, and prints a Markdown table for
 * each. Sets a failing exit code when a measurement misses its target.
 */
export async function reportMeasurements(suites: MeasurementSuites, selectedNames: string[]): Promise<void> {
  for (const name of selectedNames.length > 0 ? selectedNames : Object.keys(suites)) {
    const runSuite = suites[name];
    if (!runSuite)
      throw new Error(`Unknown suite "${name}"; expected one of: ${Object.keys(suites).join(', ')}`);
    const measurements = await runSuite();
    console.log(`\n## ${name}\n\n| Measurement | Result | Target |\n| --- | --- | --- |`);
    console.log(measurements.map(formatRow).join('\n'));
    if (!measurements.every(meetsTarget)) process.exitCode = 1;
  }
}
