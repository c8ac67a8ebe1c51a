import { splitClauses } from '../clauses/clauses';
import { renderClause } from '../render';
import { tokenize } from '../tokens';
import { quoteNotice } from './quotation';

function quoteText(text: string): string | undefined {
  const clauses = splitClauses(tokenize(text), 69);
  for (const clause of clauses) renderClause(clause, { locations: [], isRouteText: false });
  return quoteNotice(clauses);
}

describe('quoteNotice', () => {
  it.each([
    ['joins statements', 'PAR U/S. EXPECT DELAYS.', 'PAR unserviceable; expect delays'],
    ['omits a citation', 'PAR U/S. REF AIP AD 2.19', 'PAR unserviceable'],
    ['omits a contact', 'PAR U/S. FOR INFO TEL 0123 456', 'PAR unserviceable'],
    ['replaces a position', 'AVOID FLYING OVER 401122N 0801122W', 'Avoid flying over a given position'],
    [
      'replaces a boundary',
      'WIP WI AN AREA BOUNDED BY 401122N0801122W - 401222N0801122W',
      'Work in progress in a defined area',
    ],
    ['omits a bare reason', 'PAR U/S DUE TO MAINT', 'PAR unserviceable'],
    [
      'keeps what follows a reason',
      'PAR U/S DUE TO MAINT, EXPECT DELAYS',
      'PAR unserviceable due to maintenance, expect delays',
    ],
    ['omits item numbers', 'REF AIP SUP 4/26 ITEM TWY:1,2 PAR U/S', 'PAR unserviceable'],
    ['joins a heading with a colon', 'NORTH SECTOR.\nRADAR U/S', 'North sector: radar unserviceable'],
    ['omits a query line', 'NOTAM SUBJECT TO QUERY - DATE TO BE CONFIRMED\nPAR U/S', 'PAR unserviceable'],
    [
      'separates the days of a schedule',
      'TWR HR:\nMON CLSD\nTUE 0600-1000',
      'Tower hours: Monday closed; Tuesday 06:00-10:00',
    ],
    ['rejects a table', 'DECLARED DISTANCES:\nRWY TORA TODA\n07 900 900', undefined],
    ['rejects a long text', 'PILOTS SHALL KEEP WATCH. '.repeat(12), undefined],
  ])('%s', (_, text, expected) => {
    expect(quoteText(text)).toBe(expected);
  });
});
