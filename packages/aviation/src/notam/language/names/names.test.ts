import { interpretNotamBody } from '../index';

const toPlainText = (text: string, locations: string[] = [], qCode?: string) =>
  interpretNotamBody({ text, locations, qCode }).plainText;

describe('place names', () => {
  it.each([
    ['FIREWORKS AT MARINA DI TORRALBA', 'Fireworks at Marina di Torralba'],
    ['CRANE NEAR KELSWORTH HEATH', 'Crane near Kelsworth Heath'],
    ["FLYPAST OVER DRUMMOND'S CREEK", "Flypast over Drummond's Creek"],
    ['MAST (OKA-SHI, TONE-GUN IN NAGANO)', 'Mast (Oka-Shi, Tone-Gun in Nagano)'],
    ['KITE (NORTH WEXCOMBE HOSPITAL)', 'Kite (North Wexcombe Hospital)'],
    ['CRANE AT OBERWALD IM TANNENTAL', 'Crane at Oberwald im Tannental'],
    ['FLT OVER THE GULF OF FINLAND', 'Flights over the Gulf of Finland'],
    ['FLT OVER SOUTH SUDAN', 'Flights over South Sudan'],
  ])('gives all words of the name initial capitals in %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it.each([
    ['a word that may be an acronym', 'CRANE AT SEK BRISTOL', 'Crane at SEK BRISTOL'],
    ['a word that may be a waypoint', 'HOLD AT OSVAK-HAMBURG', 'Hold at OSVAK-HAMBURG'],
    ['a word that may be misspelt', 'APRON LIGTHNG U/S', 'Apron LIGTHNG unserviceable'],
  ])('keeps a name with %s as written', (_, text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it('keeps the capitals of an acronym within a name', () => {
    expect(toPlainText('MAST (RAF WEXCOMBE)')).toBe('Mast (RAF Wexcombe)');
  });

  it("takes an English word for a name when it is in the name of the notice's airport", () => {
    expect(toPlainText('CTC CORK TWR', ['EICK'])).toBe('Contact Cork tower');
  });
});

describe('identifiers spelled like words', () => {
  it.each([
    ['SID TIGER 2B SUSPENDED', 'SID TIGER 2B suspended'],
    ['HOLD AT OSVAK, MAPLE OR BIRKO', 'Hold at OSVAK, MAPLE or BIRKO'],
    ['CLIMB DIRECT LEMON THEN HOLD AT LEMON', 'Climb direct LEMON then hold at LEMON'],
    ['OSVAK LEMON BIRKO', 'OSVAK LEMON BIRKO'],
    ['SEE LTA-VIS-42', 'See LTA-VIS-42'],
    ['RADAR AN/FPN-63 U/S', 'Radar AN/FPN-63 unserviceable'],
    ['VOR DRG U/S', 'VOR DRG unserviceable'],
    ['PUB VORTAC U/S', 'PUB VORTAC unserviceable'],
    ['AIRSPACE AFFECTED MAY INCLUDE XYZ, VIS.', 'Airspace affected may include XYZ, VIS.'],
    ['HOLD (NEAR VOR/DME FLD)', 'Hold (near VOR/DME FLD)'],
    ['USE DME BOX INSTEAD', 'Use DME BOX instead'],
    ['VOR MAG 113.2MHZ', 'VOR MAG 113.2 MHz'],
    ['SEE AD 2 LIME 4-1', 'See AD 2 LIME 4-1'],
  ])('keeps the identifier in %s', (text, expected) => {
    expect(toPlainText(text, [], 'QPDXX')).toBe(expected);
  });

  it('keeps the meaning of a word beside a waypoint', () => {
    expect(toPlainText('AT OSVAK, CLIMB', [], 'QPDXX')).toBe('At OSVAK, climb');
  });
});

describe('navaid identifiers', () => {
  it.each([
    ['NDB SE FREQ 310KHZ U/S', 'NDB SE frequency 310 kHz unserviceable'],
    ['CRANE 4NM FM CTN VOR', 'Crane 4 NM from CTN VOR'],
    ['VOR HGT/KELSWORTH U/S', 'VOR HGT/KELSWORTH unserviceable'],
    ['ILS IRIS U/S', 'ILS IRIS unserviceable'],
    ['TURN AT R120 WAX.', 'Turn at R120 WAX.'],
  ])('keeps the identifier in %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it('expands a contraction that describes the navaid', () => {
    expect(toPlainText('TACAN AZM U/S')).toBe('TACAN azimuth unserviceable');
  });
});

describe('other identifiers', () => {
  it.each([
    ['a registration', 'EXC ACFT OY-SEE', 'Except aircraft OY-SEE'],
    ['a chart name', 'SEE CHART DEP-04', 'See chart DEP-04'],
    ['a code in a list of codes', 'AVBL AT XQZ, FST, XQY', 'Available at XQZ, FST, XQY'],
    ['the end of a track', 'FILE OSVAK BIRKO LEMON MAPLE', 'File OSVAK BIRKO LEMON MAPLE'],
    ['a fix with its offshore area', 'R-120 TO WATER, OG', 'R-120 to WATER, OG'],
    ['a waypoint between airways', 'FILE UN12 LEMON UL34', 'File UN12 LEMON UL34'],
  ])('keeps %s as written', (_, text, expected) => {
    expect(toPlainText(text, [], 'QARXX')).toBe(expected);
  });
});

describe('names of English words', () => {
  it.each([
    ['CRANE NEAR BADGER CREEK', 'Crane near Badger Creek'],
    ['TACAN XQZ/FALCON U/S', 'TACAN XQZ/Falcon unserviceable'],
    ['MAST AT VERNEUIL LES FORGES', 'Mast at Verneuil Les Forges'],
    ['MAST ON MT PLEASANT', 'Mast on Mt Pleasant'],
    ['FIREWORKS AT FORT HAMMER', 'Fireworks at Fort Hammer'],
    ['SVC LONG POINT APP CLSD', 'Service: Long Point approach closed'],
    ['AIRSPACE COPPER 2 LOW MOA ACT', 'Airspace Copper 2 Low MOA active'],
    ["MIL EXER 'IRON SPEAR' CNL", "Military exercise 'Iron Spear' cancelled"],
  ])('capitalises the name in %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it('capitalises the aerodrome after a bearing in a Canadian notice', () => {
    expect(toPlainText('MAST 4NM S PINE DOCK AD', ['CZWG'])).toBe('Mast 4 NM south of Pine Dock aerodrome');
  });

  it('capitalises every word of a Canadian aerodrome name', () => {
    expect(toPlainText("MAST 4NM S WEXCOMBE/MILLER'S LANDING AD", ['CZWG'])).toBe(
      "Mast 4 NM south of Wexcombe/Miller's Landing aerodrome",
    );
  });

  it('does not take a parking bay for a place', () => {
    expect(toPlainText('COMPASS BAY CLSD')).toBe('Compass bay closed');
  });
});

describe('rare English words', () => {
  it.each([
    ['MAST AT KELSWORTH ABBEY NEAR BRISTOL', 'Mast at Kelsworth Abbey near Bristol'],
    ['MAST NEAR BISHOP-WEXCOMBE', 'Mast near BISHOP-WEXCOMBE'],
    ['TWY K BTN TWY L AND PELICAN RAMP CLSD', 'Taxiway K between taxiway L and Pelican ramp closed'],
    ['TWY K BTN TWY L AND CARGO RAMP CLSD', 'Taxiway K between taxiway L and cargo ramp closed'],
    ['MISSION WOLF-07 CNL', 'Mission WOLF-07 cancelled'],
  ])('takes only a rare word for a name in %s', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it.each([
    ['R-120 TO OTTER NA', 'R-120 to OTTER not authorised'],
    ['TURN TO STAGE/XQZ VORTAC 9 DME', 'Turn to STAGE/XQZ VORTAC 9 DME'],
    ['BADGER CREEK TWO DEPARTURE', 'BADGER CREEK TWO departure'],
    ['BRISTOL TRANSITION NA', 'BRISTOL transition not authorised'],
    ['USE WHITE FIELD ALTIMETER SETTING', 'Use White Field altimeter setting'],
    ['USE LOCAL ALTIMETER SETTING', 'Use local altimeter setting'],
  ])('keeps the fix or the name in the procedure text %s', (text, expected) => {
    expect(toPlainText(text, [], 'QPDXX')).toBe(expected);
  });
});

describe('names with short words', () => {
  it.each([
    ['DANGER AREA EVD91 WEXCOMBE HIGH ACTIVATED', 'Danger area EVD91 Wexcombe High activated'],
    [
      'COM LONG POINT REMOTE COM OUTLET U/S',
      'Communications: Long Point remote communications outlet unserviceable',
    ],
    ['MAST NEAR KALA WEXCOMBE', 'Mast near Kala Wexcombe'],
    ['MAST (KG TELUKAN BARU)', 'Mast (Kg Telukan Baru)'],
    ['MAST (BAN KHOK DISTRICT, MAE WEXCOMBE)', 'Mast (Ban Khok District, Mae Wexcombe)'],
  ])('gives the name in %s one style', (text, expected) => {
    expect(toPlainText(text)).toBe(expected);
  });

  it.each([
    ['NDB IT/KELSWORTH U/S', 'NDB IT/'],
    ['NDB BE 377KHZ U/S', 'NDB BE 377'],
    ['TWY OUT-9 CLSD', 'OUT-9'],

    ['AIRSPACE AR987(NE) ACT', 'AR987(NE)'],
    ['EXIT POINT SW CLSD', 'point SW'],
    ['WIP ABM TWY K2 AND INT.', 'K2 and INT.'],
  ])('keeps the identifier in %s', (text, expected) => {
    expect(toPlainText(text)).toContain(expected);
  });
});

describe('identifiers without a type label', () => {
  it.each([
    ['INTERCEPT R140 LEG ONLY', 'R140 LEG only'],
    ['TURN AT HUB 14 DME', 'HUB 14 DME'],
    ['6NM TO PAD THEN PAD ALT 3000FT', 'to PAD then PAD altitude'],
    ['CALL FOG ACC', 'FOG ACC'],
    ['OSVAK DCT DO UL34 BIRKO', 'direct DO UL34'],
    ['PROCEED TO BY NDB', 'to BY NDB'],
    ['FILE OSVAK.L34.WATER..BIRKO', 'WATER'],
    ['HURCN TWO ARRIVAL', 'HURCN TWO arrival'],
    ['OTTER TWO RNAV STAR SUSPENDED', 'OTTER TWO RNAV STAR'],
    ['OSVAK TWO BRAVO DEPARTURE', 'OSVAK TWO BRAVO departure'],
    ['AVOID WEXCOMBE FIR (SKED)', '(SKED)'],
  ])('keeps the identifier in %s', (text, expected) => {
    expect(toPlainText(text, [], 'QPDXX')).toContain(expected);
  });

  it.each([
    ['HOLD ON THE OUTBOUND LEG', 'outbound leg'],
    ['TURN OVER SEA AND CLIMB', 'over sea'],
    ['OSVAK DCT OR UL34', 'direct or UL34'],
    ['INBOUND TRANSITION SUSPENDED', 'Inbound transition'],
  ])('keeps the English word in %s', (text, expected) => {
    expect(toPlainText(text, [], 'QPDXX')).toContain(expected);
  });

  it('keeps a location that is spelled like a contraction only beside a label', () => {
    expect(toPlainText('EDGE LGTS U/S, SEE AD 2-LGTS', ['LGTS'])).toMatch(/^Edge lights .* 2-LGTS$/);
  });
});

describe('names in headings and addresses', () => {
  it.each([
    ['BADGER RADIO CLUB, FREE STATE (280000S 0260000E): KITES', 'FABL', 'Badger Radio Club, Free State ('],
    ['AREA BOUNDED BY (280000S 0260000E)', 'FABL', 'Area bounded by ('],
    ['STAR WEXCOMBE INTL, SALEM, OR OSVAK ONE ARRIVAL', 'KXQZ', 'STAR: Wexcombe International, Salem, OR\n'],
    ['AIRSPACE DCC BLUE FLAG LOW STNR ALT RESERVATION', 'KZLA', 'DCC BLUE FLAG LOW stationary'],
    ['BLASTING 4NM S PINE CHANNEL (CXQ6)', 'CZVR', 'Pine Channel (CXQ6)'],
    ['SEE AIP RPLC AD CHART', 'RPLC', 'AIP RPLC'],
    ['KITE 030000N 1010000E (LDG TELUKAN)', 'WMFC', '(Ldg Telukan)'],
    ['MAST (OUTSIDE WEXCOMBE)', 'EGLL', '(outside Wexcombe)'],
  ])('capitalises only the name in %s', (text, location, expected) => {
    expect(toPlainText(text, [location])).toContain(expected);
  });
});

it('decodes the text after an unpaired ENGLISH TEXT label', () => {
  const text =
    'PIAZZALE AEROPORTUALE NON DISPONIBILE, ORARIO OPERATIVO CAMBIA.\nENGLISH TEXT:\nAPN OPR HR CHG';
  expect(toPlainText(text)).toMatch(/^PIAZZALE[^]*Apron operating hours/);
});

describe('names in a notice without a Q code', () => {
  it.each([
    ['STAR OSVAK 2K, CANDY 2K NOT AVBL', 'CANDY 2K'],
    ['WI CARACAS (SVZM), ANDES (SKED) AND LIMA (SPIM)', '(SKED)'],
    ['FLYPAST ALONG LFPO-RW-LFPG', 'LFPO-RW-LFPG'],
    ['NDB UP IS ON TEST', 'NDB UP is'],
    ['NDB UP TO 20NM ONLY', 'NDB up to'],
    ['FUEL PAYMENT BY TOTAL CARD', 'TOTAL card'],
    ['GULF OF AMERICA AREAS OF WEST SHOALS, GREEN BANKS ARE AFFECTED', 'West Shoals, Green Banks are'],
    ['KITES AT NORTH WEXCOMBE', 'North Wexcombe'],
  ])('capitalises only the name in %s', (text, expected) => {
    expect(toPlainText(text)).toContain(expected);
  });
});
