import { createCareer, createEntry } from '../../tests/logEntries';
import { createLogbook } from './pages';
import { renderLogbookHtml } from './printLayout';
import { ZERO_TOTALS } from './totals';

test("the pilot's text stays text", () => {
  const markup = '<img src=x>&amp;';
  const entry = createEntry('a', {
    remarks: markup,
    picName: markup,
    registration: markup,
    aircraftType: markup,
  });
  const html = renderLogbookHtml(createLogbook([entry], ZERO_TOTALS), markup);
  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=x&#62;&#38;amp;');
});

test('each page has the name and a signature line', () => {
  const html = renderLogbookHtml(
    createLogbook(createCareer(25, new Date('2026-04-01')), ZERO_TOTALS),
    'Alex Moreau',
  );
  expect(html.match(/<h1>Pilot logbook: Alex Moreau/g)).toHaveLength(3);
  expect(html.match(/Pilot's signature/g)).toHaveLength(3);
});

test('the total row adds the page to previous experience', () => {
  const html = renderLogbookHtml(createLogbook([createEntry('a')], { ...ZERO_TOTALS, blockMin: 60_030 }), '');
  expect(html).toContain('>Total</td><td>1003:30</td>');
});
