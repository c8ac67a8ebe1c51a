/** In each table a key is the wording of the summary, and its value lists the phrases that mean it. */
type PhraseTable = Readonly<Record<string, string>>;
export type FactType = 'area' | 'activity' | 'state' | 'condition' | 'cue';
export type Cue = keyof typeof CUES;

export const ROUTE_WORDS = 'RTE RTES ROUTE ROUTES AWY AWYS';
export const MILITARY_OPERATIONS_AREA = 'military operations area';
export const NO_FLY_ZONE = 'no-fly zone';

const AREA_KINDS: PhraseTable = {
  'temporary restricted area': `TEMPO RESTRICTED AREA, TEMPORARY RESTRICTED AREA, RESTRICTED AREA ( TEMPORARY ),
    TEMPO RESTRICTED WI AREA,
    ZONE REGLEMENTEE TEMPORAIRE, ZONES REGLEMENTEES TEMPORAIRES, ZRT`,
  'temporary danger area': `TEMPO DANGER AREA, TEMPORARY DANGER AREA, TEMPO DNG AREA, TEMPORARY DANGEROUS AREA,
    TEMPO DANGEROUS AREA, TEMPO D - AREA, TDA, ZONE DANGEREUSE TEMPORAIRE, ZDT`,
  'temporary prohibited area':
    'TEMPO PROHIBITED AREA, TEMPORARY PROHIBITED AREA, TEMPORARY ZONE ... P ..., ZONE INTERDITE TEMPORAIRE, ZIT',
  'temporary reserved area': `TEMPO RESERVED AREA, TEMPORARY RESERVED AREA, TEMPO RESERVED AIRSPACE,
    TEMPORARY RESERVED AIRSPACE, TEMPORARY RESERVED, STREFA CZASOWO REZERWOWANA, STREFA CZASOWO ZAREZERWOWANA, PRIVREMENO REZERVISAN,
    PRIVREMENO REZERVISANOM`,
  'temporary segregated area': `TEMPO SEGREGATED AREA, TEMPORARY SEGREGATED AREA, TEMPO SEGREGATED AIRSPACE,
    TEMPORARY SEGREGATED AIRSPACE, STREFA CZASOWO WYDZIELONA, TSA`,
  'restricted area': `RESTRICTED AREA, ZONA RESTRINGIDA, AREA RESTRINGIDA, ZONA REGOLAMENTATA, RESTRICTED AIRSPACE, R - AREA, ZONE REGLEMENTEE, ZONES REGLEMENTEES,
    OBMOCJE OMEJENEGA, STREFA OGRANICZONA`,
  'danger area': `DANGER AREA, DNG AREA, DANGEROUS AREA, DANGER ZONE, D - AREA, ZONE DANGEREUSE, ZONES DANGEREUSES,
    ZONA PELIGROSA, AREA PELIGROSA, STREFA NIEBEZPIECZNA`,
  'advisory area': 'ADVISORY AREA',
  'warning area': 'WARNING AREA',
  [NO_FLY_ZONE]: 'NO FLY ZONE, NO - FLY ZONE',
  'prohibited area': 'PROHIBITED AREA, P - AREA, ZONE INTERDITE, ZONA PROHIBIDA, AREA PROHIBIDA',
  'reserved area': 'RESERVED AREA, RESERVED ZONES, RESERVED AIRSPACE',
  'segregated area': 'SEGREGATED AREA, SEGREGATED AIRSPACE',
  [MILITARY_OPERATIONS_AREA]:
    'MOA, MIL OPR AREA, MIL OPERATING AREA, MILITARY OPERATING AREA, MILITARY OPERATIONS AREA',
  'military firing area': 'MILITARY FIRING AREA, MIL FIRING AREA, MIL FRNG AREA',
  'training area': 'TRAINING AREA',
  'temporary training area': 'TEMPO TRAINING AREA, TEMPORARY TRAINING AREA',
  'military training area': 'MIL TRAINING AREA, MILITARY TRAINING AREA',
  'airspace reservation': 'AIRSPACE RESERVATION',
  'mobile airspace reservation': 'MOBILE AIRSPACE RESERVATION',
  'airspace restriction': 'AIRSPACE RESTRICTION',
  'altitude reservation': 'ALT RESERVATION, ALTITUDE RESERVATION, ALTRV',
  'stationary altitude reservation': 'STNR ALT RESERVATION, STATIONARY ALTITUDE RESERVATION',
};

export const UNMANNED_ACTIVITY = 'unmanned aircraft activity';
export const LIGHTS_OUT_TRAINING = 'lights-out night vision training';
export const FIRING_ACTIVITY = 'firing activity';
export const FALLING_DEBRIS = 'falling debris';
export const SPACE_LAUNCH = 'space launch';
export const VOLCANIC_ACTIVITY = 'volcanic activity';

const ACTIVITIES: PhraseTable = {
  [UNMANNED_ACTIVITY]: `UA, UAS, UAV, UAVS, RPA, RPAS, DRONE, DRONES, UNMANNED, REMOTELY PILOTED, IHA, IHA0, IHA1,
    IHA2, IHA3, BESPILOTNOG, BEZZALOGOWYCH, BREZPILOTNIMI, BREZPILOTNIH, NO TRIPULADA, NO TRIPULADAS`,
  'drone display': `DRONE SHOW, DRONES SHOW, DRONE DISPLAY, DRONE LIGHT SHOW, UAS SHOW, UAS DISPLAY,
    UNMANNED AIRCRAFT SHOW`,
  'model aircraft flying':
    'MODEL ACFT, MODEL AIRCRAFT, MODEL FLYING, MODEL FLT, AEROMODELLING, AEROMODELISME',
  'parachute jumping': `PJE, PARACHUTE JUMPING, PARACHUTING, SKYDIVING, PARADROP, PARADROPS, PARACHUTAGE,
    PARACHUTAGES, PARACHUTISME, PARA DROP, PARA DROPPING, PARACAIDISMO, PARASUT ATLAYISI`,
  paragliding: 'PARA - GLD, PARAGLIDING, PARAGLIDER, PARAGLIDERS, PARAPENTE, PARAPENTES, YAMAC PARASUTU',
  'hang gliding': 'HANG GLIDING, HANG GLIDER, HANG GLIDERS, HANG - GLD',
  'paramotor flying': 'PARAMOTOR, PARAMOTORS, PARAMOTORING',
  'microlight flying': 'MICROLIGHT, MICROLIGHTS, ULTRALIGHT',
  'glider flying': 'GLD, GLIDER, GLIDERS, GLIDING, PLANEUR, PLANEURS, VOL A VOILE, PLANOR',
  'winch launching': 'WINCH, WINCHING, TREUILLAGE',
  aerobatics: 'AEROBATIC, AEROBATICS, ACROBATIC, ACROBATICS, VOLTIGE, AKROBASI',
  'air display': 'AIR DISPLAY, AIR SHOW, AIRSHOW, FLYING DISPLAY, MANIFESTATION AERIENNE',
  flypast: 'FLYPAST, FLY PAST, FLY - PAST',
  airdrop: 'AIRDROP, AIRDROPS, MALZEME ATMA',
  flares: 'FLARE, FLARES, ILLUMINANTS',
  'formation flying': 'FORMATION FLT, FORMATION FLIGHT, FORMATION FLYING',
  'balloon activity': 'BALLOON, BALLOONS, BALLON, BALON, UNMANNED BALLOON',
  'captive balloon': 'CAPTIVE BALLOON, TETHERED BALLOON, UNMANNED CAPTIVE BALLOON, BALLON CAPTIF',
  'free balloon ascent': 'FREE BALLOON, FREE BALLOONS, UNMANNED FREE BALLOON, UNMANNED FREE BALLOONS',
  'weather balloon release': `MET BALLOON, MET BALLOONS, WX BALLOON, WEATHER BALLOON, METEOROLOGICAL BALLOON,
    WX BALLOONS, WEATHER BALLOONS, RADIOSONDE, RDO SONDE, RADIO SONDE`,
  'hot-air balloon flights':
    'HOT AIR BALLOONING, HOT AIR BALLOON, HOT AIR BALLOONS, HOT - AIR BALLOON, HOT - AIR BALLOONS',
  'kite flying': 'KITE, KITES',
  [FIRING_ACTIVITY]:
    'FRNG, FIRING, FIRINGS, GUNFIRING, GUNNERY, SHOOTING, NAVAL ARTILLERY, LIVE FIRE, TIR, TIRS, ATISLI, ATISI, ATISLARI',
  'rocket launch': 'ROCKET LAUNCH, ROCKET LAUNCHING, UNMANNED ROCKET, MODEL ROCKET',
  fireworks:
    "FIREWORK, FIREWORKS, FIRE WORKS, PYROTECHNICS, PYROTECHNIC DEMONSTRATION, FEU D ' ARTIFICE, HAVAI FISEK",
  'laser activity': 'LASER, LASERS, LAZER',
  'searchlight display': 'SEARCHLIGHT, SEARCHLIGHTS, SEARCH LGT, SEARCH LIGHT, SKYTRACKER',
  blasting: "BLASTING, TIR D ' EXPLOSIF, TIRS D ' EXPLOSIF, TIRS DE MINE",
  'exercise without firing': 'WITHOUT FIRING, WO FRNG, NO FIRING, NO FRNG, NON - FIRING, NON FIRING',
  'weather modification': 'WEATHER MODIFICATION, CLOUD SEEDING',
  'gas flaring': 'FLARING, GAS FLARE',
  [SPACE_LAUNCH]: 'SPACE LAUNCH',
  'gas release': 'GAS RELEASE, GAS VENTING',
  [FALLING_DEBRIS]: 'DEBRIS, FALLOUT',
  'calibration flights': 'CALIBRATION, KALIBRASYON',
  'personnel or cargo flights': 'MALZEME NAKLI',
  'demolition of explosives': 'DEMOLITION OF EXPLOSIVES, EXPLOSIVE DEMOLITION, BOMB DISPOSAL',
  'air refuelling': 'REFUELLING, REFUELING, YAKIT IKMALI',
  'aerial survey': 'AERIAL SURVEY, GEOPHYSICAL SURVEY, SURVEY FLT, SURVEY FLIGHT, SURVEY FLIGHTS',
  'aerial photography': 'AERIAL PHOTOGRAPHY, AERIAL PHOTO',
  'heli-ski flights': 'HELISKI',
  [LIGHTS_OUT_TRAINING]: 'LGT OUT / NIGHT VISION GOGGLE TRAINING, LGT OUT / NGT VISION GOGGLE TRAINING',
  'training flights':
    'TRAINING FLIGHT, TRAINING FLIGHTS, TRAINING FLT, TRG FLT, EGITIM UCUSU, EGITIM UCUSLARI',
  'military exercise': 'MIL EXER, MIL EXERCISE, MILITARY EXERCISE, MILITARY EXERCISES, TATBIKAT',
  'military flying':
    'MIL FLYING, MIL FLT, MILITARY FLIGHTS, MILITARY AVIATION, MILITARY FLYING, MIL ACFT TRAINING',
  'military activity':
    'VOJASKE AKTIVNOSTI, MIL OPS, MIL ACT, MIL ACTIVITY, MILITARY ACTIVITY, MILITARY ACTIVITIES, MILITARY OPERATIONS',
  [VOLCANIC_ACTIVITY]: 'VOLCANO, VOLCANIC, VOLCAN',
};

/** A general activity is left out beside one that matches its pattern: `UNMANNED HELIUM BALLOON` is no drone. */
export const COVERING_ACTIVITIES: Readonly<Record<string, RegExp>> = {
  [UNMANNED_ACTIVITY]: /balloon|rocket|drone|model|kite/,
  'balloon activity': /balloon/,
  flares: /flaring/,
  'free balloon ascent': /weather/,
  'glider flying': /gliding|winch/,
  'military activity': /military/,
  'aerial photography': /unmanned/,
  'aerial survey': /unmanned/,
  'training flights': /./,
};

const STATES: PhraseTable = {
  activated:
    'ACT, ACTIVE, ACTIVATED, ACTIVEE, ACTIVEES, ACTIVES, ACTIVADA, AKTIVAN, AKTIVNA, AKTIVIRANO, AKTYWNA',
  'partly activated': 'PARTIAL ACT, PARTIALLY ACT, PARTIALLY ACTIVATED',
  established: 'ESTABLISHED, INSTALLED, IMPLEMENTED, CREATED, CREATION',
  deactivated: `DEACTIVATED, DEACT, INACTIVE, NOT ACT, NOT ACTIVE, NOT ACTIVATED, NO LONGER ACTIVE,
    DESACTIVEE, DESACTIVEES,
    NON ACTIVE, NON ACTIVES, INACTIVES, DESACTIVADA, NIEAKTYWNA`,
  withdrawn: 'WITHDRAWN, SUPPRIMEE, SUPPRIMEES, SUPPRESSION, ARRET DEFINITIF',
  cancelled: 'CANCELLED, CANCELED, CNL, ANNULEE',
  suspended: 'SUSPENDED, SUSPENDUE',
  changed: `CHANGED, CHANGE, CHG, ADJUSTED, MODIFY, ADD, DELETE, MODIFIED, AMENDED, AMEND, AMD, REDEFINED, RAISED, LOWERED, EXTENDED TO, READ, INSTEAD,
    MODIFIE, MODIFIEE, MODIFIEES, MODIFIES, MODIFICATION, LIRE, ZAMIAST`,
};

export const ENDED_STATES = ['deactivated', 'withdrawn', 'cancelled', 'suspended'];

/** Phrases that limit other traffic, or that lift such a limit for some of it. */
const CONDITIONS: PhraseTable = {
  ban: `PROHIBITED, FORBIDDEN, BANNED, DENIED, CLSD, CLOSED, NOT ALLOWED, NOT PERMITTED, NOT AUTH, NOT AUTHORIZED,
    NOT AUTHORISED, NO ACFT, NO AIRCRAFT, NO FLT IS, NO FLIGHT IS, NO FLIGHTS, NO FLYING, NO TRAFFIC, ENTRY ONLY, NOT CLEAR NON,
    COMPULSORY AREA AVOIDANCE, COMPULSORY AREA BYPASS, COMPULSORY AVOIDANCE, MANDATORY AVOIDANCE, INTERDIT, INTERDITE`,
  restriction: 'RESTRICTED',
  effect: 'AFFECTED',
  outage: 'NOT AVBL, NOT AVAILABLE',
  exemption: `EXC, EXCEPT, EXCEPTION, UNLESS, EXEMPT, EXEMPTED, EXEMPTIONS, EXCEPTIONS, EXCLUDING, NOT AFFECT, NOT AFFECTED, NOT BE AFFECTED, NOT APPLY, NOT APPLIED,
    NOT APPLICABLE, NOT CONCERN, SAUF`,
};

/** Words that no summary quotes. Finding them with the other phrases saves each rule a pass over the text. */
const CUES = {
  advisory: `OPERATORS, CARRIERS, AIR OPR, RUSSIA, RUSSIAN, BELARUS, BELARUSIAN, BELARUSSIAN, GREEK, HELLENIC, GREECE,
    ATHINAI, TOS`,
  announcement: 'WILL TAKE, TAKING PLACE',
  beyondSight: 'BVLOS, BEYOND VISUAL',
  areaName: 'IDENTIFICATION, NAME',
  boundary: 'DEFINED, BOUNDED',
  partialCircle: 'ARC, ARCH, SECTOR, SEMICIRCLE, SIDE, AZM',
  quotation: 'QUOTE',
  radius: 'RADIUS, RDO, RAD',
} as const;

export const PHRASE_TABLES: readonly { type: FactType; table: PhraseTable }[] = [
  { type: 'area', table: AREA_KINDS },
  { type: 'activity', table: ACTIVITIES },
  { type: 'state', table: STATES },
  { type: 'condition', table: CONDITIONS },
  { type: 'cue', table: CUES },
];

/** Keyed by the subject letters of a Q code. */
export const KINDS_BY_Q_SUBJECT: Readonly<Record<string, string>> = {
  RA: 'airspace reservation',
  RD: 'danger area',
  RM: MILITARY_OPERATIONS_AREA,
  RP: 'prohibited area',
  RR: 'restricted area',
  RT: 'temporary restricted area',
};

export const ACTIVITIES_BY_Q_SUBJECT: Readonly<Record<string, string>> = {
  WA: 'air display',
  WB: 'aerobatics',
  WC: 'captive balloon or kite',
  WD: 'demolition of explosives',
  WE: 'exercise activity',
  WF: 'air refuelling',
  WG: 'glider flying',
  WH: 'blasting',
  WJ: 'banner or target towing',
  WL: 'balloon activity',
  WM: 'missile, gun or rocket firing',
  WP: 'parachuting or paragliding',
  WR: 'radioactive or toxic hazard',
  WS: 'burning or blowing gas',
  WT: 'mass movement of aircraft',
  WU: UNMANNED_ACTIVITY,
  WV: 'formation flying',
  WY: 'aerial survey',
  WZ: 'model flying',
};
