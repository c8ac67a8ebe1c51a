import { getDocumentExpiry } from './documents';

test.each([
  ['2026-02-28', 'expired', 'Expired yesterday'],
  ['2026-03-01', 'due', 'Expires today'],
  ['2026-03-21', 'due', 'Expires in 20 days'],
  ['2026-05-30', 'due', 'Expires in 90 days'],
  ['2026-05-31', 'valid', 'Expires in 3 months'],
  ['2031-06-01', 'valid', 'Expires in 5 years'],
  [null, 'valid', 'No expiry date'],
])('on 1 March 2026, a document that expires on %s is %s', (expiryDate, status, text) => {
  expect(getDocumentExpiry(expiryDate, '2026-03-01')).toMatchObject({ status, text });
});
