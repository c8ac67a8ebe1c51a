import { reportMeasurements } from '../measurement';
import { evaluateAbbreviations } from './abbreviations';
import { evaluateNotam } from './notam';
import { evaluateRoster } from './roster';
import { evaluateWeather } from './weather';

const [dataDirectory, ...suiteNames] = process.argv.slice(2);
if (!dataDirectory) {
  console.error('Usage: npm run eval -- <data directory> [suite ...]');
  process.exit(2);
}

void reportMeasurements(
  {
    abbreviations: () => evaluateAbbreviations(dataDirectory),
    notam: () => evaluateNotam(dataDirectory),
    roster: () => evaluateRoster(dataDirectory),
    weather: () => evaluateWeather(dataDirectory),
  },
  suiteNames,
);
