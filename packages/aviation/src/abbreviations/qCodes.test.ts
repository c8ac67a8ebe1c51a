import { describeQCode } from './qCodes';

describe('describeQCode', () => {
  it('describes the subject and the condition', () => {
    expect(describeQCode('QMRLC')).toEqual({
      code: 'QMRLC',
      subject: 'Runway',
      condition: 'Closed',
      text: 'Runway: closed',
    });
  });

  it('accepts lower case and surrounding spaces', () => {
    expect(describeQCode(' qicas ')?.text).toBe('ILS: unserviceable');
  });

  it('names a checklist once', () => {
    expect(describeQCode('QKKKK')?.text).toBe('Checklist');
  });

  it('reports an unassigned pair as unknown', () => {
    expect(describeQCode('QMRZZ')).toMatchObject({ condition: undefined, text: 'Runway: unknown condition' });
  });

  it.each(['', 'QNH', 'QZZZZ', 'XMRLC', 'QMRLCX'])('returns undefined for %p', (input) => {
    expect(describeQCode(input)).toBeUndefined();
  });
});
