export const DATA_CREDITS = [
  { subject: 'Airports, runways and frequencies', credit: 'OurAirports, public domain.' },
  {
    subject: 'Ground maps and time zone boundaries',
    credit: '© OpenStreetMap contributors, under the Open Database License.',
  },
  {
    subject: 'Abbreviations and Q codes',
    credit:
      'Terms follow ICAO Doc 8400, FAA JO 7340.2 and other public lists. Categories, order and explanations are model-labelled: an AI model wrote them.',
  },
  {
    subject: 'English word list',
    credit: 'SCOWL, © Kevin Atkinson and others, under its permissive licence.',
  },
  { subject: 'Duty limits', credit: 'EASA ORO.FTL.205 and 14 CFR 117 table B.' },
  {
    subject: 'Typefaces',
    credit: 'Fraunces, JetBrains Mono, Chakra Petch and DSEG, under the SIL Open Font License.',
  },
] as const;

export const NAVIGATION_WARNING = {
  title: 'Not for navigational use',
  message:
    "Plan and fly with official sources and your operator's manuals. Duty limits and decodings here are advisory.",
} as const;
