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
    ['rejects a long text', 'PILOTS SHALL KEEP WATCH. '.repeat(12), undefined],
  ])('%s', (_, text, expected) => {
    expect(quoteText(text)).toBe(expected);
  });
});
