/**
 * Abbreviations that are written out with their first glossary sense. Longer contractions of a single word
 * need no entry; short ones and phrases do, because they collide with identifiers.
 */
export const EXPANDED_TERMS = `A/C A/D A/G ABM ABT ABV AD ADJ AFT AGL ALS ALT AMD AMSL ANT APN APR ARP ARR AUG AUX AVG AWY AZM
  BCN BFR BLW BRG BTN BYD CFM CHG CIV CK CL CLB CNL CRS CTC CTL CTN CWY DCT DEC DEP DER DLA DLY DNG DOM DRG DTHR
  DUR EFF ENE ESE EXC EXP FAC FEB FLD FLG FLT FLTCK FLW FM FNL FPL FRI FST GLD GND GP HAZ HDG HEL HGR HGT HOL HVY
  HWY IAP IM INPR INT JAN JUL JUN LAT LCA LCL LDG LEN LGT LLZ LTD LVL LVP MAG MAR MAX MET MGT MIL MIS MKD MNM MNT MON
  MOV MSG NAV NE NGT NML NNE NNW NOV NR NTL NW O/R OCT ODP OHD OM OPN OPR OPS OTS PAX PCL PJE PLS PN PPR PRI PSN PVT
  PWR RCL RCLL RDL RDO RDR REDL REF RENL REQ RMK RPT RQ RQR RSC RTE RTHL RTZL RW RWY RY SAR SAT SE SEP SER SFC SGL SN SR
  SRY SS SSE SSW STD STN STS SUBJ SUP SVC SW SWY TDZ TECR TEL TFC TFR THR THU TIL TRG TUE TWR TWY TXL U/S UA UFN UNL VCY
  VEH VIS VOL WDI WED WEF WI WID WIE WIP WNW WO WPT WSW WX XCP XNG CAT CLR COM CH HR HRS MIN OBS ACT AP NA
  CLD DIA HOR TXT SEV ABN HJ HN ASN ATCT SUN TAX ID APP EST WB EB NB SB COP CW CCW PAL O/T PCD DEV CNTRLN RVRT RVRM RVRR`;

/** Terms that pilots read as acronyms. They stay as written even where they resemble a word or a name. */
export const ACRONYMS = `AIP AIC AIRAC AIS ATC ATS ATIS AFIS ILS DME VOR DVOR NDB TACAN VORTAC RNAV RNP GNSS GPS GLS GBAS SBAS
  WAAS LNAV VNAV LPV LOC SID STAR IFR VFR IMC VMC PAPI APAPI VASI FIR UIR TMA CTR CTA ATZ ACC ARO NOTAM SNOWTAM ASHTAM
  SIGMET METAR TAF PIREP ICAO IATA EASA FAA UTC RVR MDA MDH DA DH OCA OCH MSA MEA MOCA TORA TODA ASDA LDA RESA MSL FL
  FANS FLIP BASH AIM MOD DVORDME VORDME MILAIP PAR UPS RFFS ARFF HAT HAA SA UAV RPA RPAS VLOS BVLOS VHF UHF HF QNH CTAF UNICOM TRACON ARTCC MOA CFR GRF TALPA CRFI MEDEVAC HEMS
  AVGAS FATO TLOF RAIM GEN ENR WGS PRM HUD SATCOM SELCAL VOLMET NOF GAT OAT AOC MTOW MTOM CAA PBN IAF FAF MAPT
  ADS-B ADS-C ADS-R TIS-B FIS-B D-ATIS A-CDM MALSR ALSF REIL FMS TV VORDME BRNAV`;

/** Contractions that offices use in several senses, or that are also words of other languages. */
export const AMBIGUOUS_TERMS = `AERO ALTA APPL APPR COLL COMP CONF CONN CONT CONTR CORR DEPO GRAD HYDRO INTS JOUR MESO PERI
  PERS PRES PROF PROV RESP SPEC SUPR TAND TRAN TRANS TROP`;

/** Capitals that are not abbreviations of the glossary: Roman numerals, states and datums. */
export const LITERALS =
  'I II III IV VI VII VIII IX XI XII IIIA IIIB IIIC UK USA UAE EU NATO COVID CS RNAS USC AFRU';

/**
 * The wording of a term in running NOTAM text, where it differs from the first glossary sense: another sense,
 * another part of speech, or a shorter form.
 */
export const WORDINGS: Readonly<Record<string, string>> = {
  ADZ: 'advised',
  ADDN: 'additional',
  AP: 'airport',
  APP: 'approach',
  ASN: 'aeronautical study',
  ATCT: 'control tower',
  CDN: 'coordination',
  CLR: 'clearance',
  COMM: 'communications',
  EQUIP: 'equipment',
  EXER: 'exercise',
  FAC: 'facility',
  HELI: 'helicopter',
  HJ: 'sunrise to sunset',
  HN: 'sunset to sunrise',
  HOSP: 'hospital',
  HUM: 'humanitarian',
  IDENT: 'identifier',
  MIL: 'military',
  MKR: 'marker',
  MNTN: 'maintain',
  MVT: 'movement',
  NIL: 'nil',
  OM: 'outer marker',
  PJE: 'parachute jumping',
  PN: 'prior notice',
  PUB: 'published',
  RQR: 'required',
  SUM: 'summer',
  WIN: 'winter',
  SKED: 'scheduled',
  'C/L': 'centre line',
  TAX: 'taxiing',
  TECR: 'technical reasons',
  'N/A': 'N/A',
  BTWN: 'between',
  COORDS: 'coordinates',
  DCKG: 'docking',
  MBST: 'microburst',
  THRU: 'through',
  INFO: 'information',
  PERM: 'permanent',
  SEPT: 'September',
  APPRX: 'approximately',
  APROX: 'approximately',
  APRT: 'airport',
  BA: 'braking action',
  BTW: 'between',
  SECT: 'sector',
  DEG: 'degrees',
  DISP: 'displaced',
  FT: 'ft',
  KG: 'kg',
  KHZ: 'kHz',
  KM: 'km',
  KT: 'kt',
  MHZ: 'MHz',
  NM: 'NM',
  PCT: 'per cent',
  FICON: 'field condition:',
  FPL: 'flight plan',
  FRM: 'from',
  SNOCLO: 'closed due to snow',
  TEMP: 'temporary',
  TEMPO: 'temporary',
  UAS: 'unmanned aircraft',
  WT: 'weight',
  SB: 'southbound',
  DTLS: 'details',
  FLWNG: 'following',
  NXT: 'next',
  FRQ: 'frequency',
  'G/A': 'ground-to-air',
  ENG: 'engine',
  OPRG: 'operating',
  OT: 'other times',
  PSG: 'passing',
  IMG: 'immigration',
  SUPP: 'supplement',
  SDBY: 'standby',
  EXCL: 'excluding',
  MAGVAR: 'magnetic variation',
  UNSAT: 'unsatisfactory',
  NU: 'not usable',
  TXY: 'taxiway',
  AVLB: 'available',
  AVAIL: 'available',
  AVAILBLE: 'available',
  AVIALABLE: 'available',
  UNSERVICABLE: 'unserviceable',
  UNSERVICIABLE: 'unserviceable',
};

/** Unit symbols after a number. */
export const UNITS: Readonly<Record<string, string>> = {
  FT: 'ft',
  M: 'm',
  KM: 'km',
  CM: 'cm',
  MM: 'mm',
  NM: 'NM',
  SM: 'SM',
  KT: 'kt',
  KTS: 'kt',
  KG: 'kg',
  LB: 'lb',
  LBS: 'lb',
  HZ: 'Hz',
  KHZ: 'kHz',
  MHZ: 'MHz',
  GHZ: 'GHz',
  HPA: 'hPa',
  DEG: '°',
  PCT: '%',
};

/** Ordinary words that the general vocabulary lacks. */
export const EXTRA_WORDS = `AERODROME AIRSIDE LANDSIDE AIRWORTHINESS AIRFRAME AIRSHOW AIRDROP AIRPROX AEROBATIC AUTOLAND AUTOPILOT
  ANEMOMETRIC ARRESTOR ARRESTER BACKTRACK BERM BERMS CEILOMETER CENTERLINE CENTRELINE CODESHARE DATALINK DATASET
  DECONFLICTION DEICE DEICER DESIGNATOR DOWNWIND UPWIND EMAIL ENROUTE FIREFIGHTING FLOODLIGHT FLYPAST FRANGIBLE
  GLIDEPATH GLIDESLOPE HELIDECK HELIPAD HELIPORT JETWAY JIB LOCALISER LOCALIZER LOCATOR MARSHALLER MICROLIGHT MINIMA
  MULTICOPTER NAVAID NONMOVEMENT OMNIDIRECTIONAL OVERFLIGHT OVERFLY PARAGLIDER PARAGLIDE PARAMOTOR PUSHBACK
  RADIONAVIGATION RADIOSONDE SNOWBANK STOPBAR STOPWAY CLEARWAY TAXILANE TAXIWAY TIMEFRAME TRANSMISSOMETER TURBOJET
  TURBOPROP ULTRALIGHT UNLIT UNMONITORED UNSERVICEABLE UNSERVICEABILITY WAYPOINT WINDCONE WINDFARM WINDPARK WINDROW
  WINDSHEAR WINDSOCK WINDTURBINE WINGTIP AIRFORCE SUBPART AIRCRAFTS DEMOLITION TOW RIG NON PRE ANTI MID HUB WEB DAM
  JUG POD ARC GEL FAX VERSA HOC LIEU ETC SEMI MULTI SUB AIDS FARM APRON CRANE MAST BLAST DRONE PYLON SLUSH RADAR
  RADIAL CHECKLIST WINGSPAN ONSHORE OFFSHORE ONLINE WEBSITE LOGON SQUAWK LASER DUSK ROTOR BAY FEE ABEAM CALLSIGN CALLOUT READBACK ROLLOUT ROUTING STEPDOWN POWERLINE NOSEWHEEL UPTO
 JETBLAST MANOEUVERING AUTOROTATION SATPHONE TURNPAD OMNI UNI PLANVIEW`;

/** Ordinary words and names with fixed capitals. */
export const PROPER_NAMES = `FRENCH BELARUSIAN IRAN TURKIYE CHINA TURKEY JAPAN GUINEA JORDAN CHILE CHAD MOROCCO PANAMA POLISH AMERICAN EUROPEAN AIRBUS
  EMBRAER BOMBARDIER CESSNA PILATUS DASSAULT GULFSTREAM ANTONOV ILYUSHIN SUKHOI SAAB FOKKER BOEING EUROCONTROL AIRSERVICES JEPPESEN SAN SANTA LOS LAS MARCH AUGUST`;
