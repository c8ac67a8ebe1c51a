import aerodromes from '../../data/abbreviations/aerodromes.json';
import airbus from '../../data/abbreviations/airbus.json';
import atc from '../../data/abbreviations/atc.json';
import boeing from '../../data/abbreviations/boeing.json';
import communication from '../../data/abbreviations/communication.json';
import general from '../../data/abbreviations/general.json';
import ground from '../../data/abbreviations/ground.json';
import licensing from '../../data/abbreviations/licensing.json';
import military from '../../data/abbreviations/military.json';
import navigation from '../../data/abbreviations/navigation.json';
import notam from '../../data/abbreviations/notam.json';
import operations from '../../data/abbreviations/operations.json';
import performance from '../../data/abbreviations/performance.json';
import regulations from '../../data/abbreviations/regulations.json';
import rosters from '../../data/abbreviations/rosters.json';
import systems from '../../data/abbreviations/systems.json';
import units from '../../data/abbreviations/units.json';
import weather from '../../data/abbreviations/weather.json';
import type { AbbreviationCategory } from './categories';

/** An entry as a data file stores it. The file's name is the category of `meaning`. */
export interface StoredEntry {
  meaning: string;
  tier?: number;
  explanation?: string;
  related?: string[];
  otherSenses?: { meaning: string; category: string; explanation?: string }[];
}

/** Maps each abbreviation to its entry. A string is shorthand for an entry with only a meaning. */
export type DataFile = Record<string, string | StoredEntry>;

export function getDataFiles(): Record<AbbreviationCategory, DataFile> {
  return {
    aerodromes,
    airbus,
    atc,
    boeing,
    communication,
    general,
    ground,
    licensing,
    military,
    navigation,
    notam,
    operations,
    performance,
    regulations,
    rosters,
    systems,
    units,
    weather,
  };
}
