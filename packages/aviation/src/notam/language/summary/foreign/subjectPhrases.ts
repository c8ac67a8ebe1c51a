import type { PhraseRow } from './phraseTable';

/** Radio aids, which have an identifier beside their name. */
export const NAVAIDS: readonly PhraseRow[] = [
  ['ILS DME', 'ILS[_/]DME LLZ/DME DME_ATT\\w*'],
  ['ILS localiser', '(?:ILS[_/])?LOC(?:ALIZER)? LLZ'],
  ['ILS glide path', '(?:ILS[_/])?(?:GLIDE|GP)'],
  ['ILS', 'ILS'],
  ['VOR', 'VOR/DME(?=.*PARTIE_VOR) D?VOR(?!/DME|_KONTROL)'],
  ['DME', 'VOR/DME(?=.*PARTIE_DME) DME'],
  ['VOR/DME', 'D?VOR/DME'],
  ['NDB', 'NDB'],
  ['TACAN', 'TACAN'],
];

/** Equipment and services. A runway or taxiway in the same statement only locates them. */
export const FACILITIES: readonly PhraseRow[] = [
  ['PAPI angle', 'PAPI_ACISI PENTE_PAPI'],
  ['PAPI', 'A?PAPI KAZALNIK_NATANCNE'],
  ['approach lights', "YAKLASMA_ISIK\\w+ RAMPE_D'APPROCHE LUCES_DE_APROXIMACION SWIATLA_PODEJSCIA"],
  ['flashing lights', 'FEUX_A_ECLATS? (?:STROBE|FLASH)_ISIK\\w+'],
  ['threshold identification lights', 'RTIL ESIK_TANITMA'],
  ['threshold lights', 'ESIK_ISIK\\w+ SVETLA_PRAGA FEUX_DE_SEUIL LUCES_DE_UMBRAL'],
  ['centre line lights', 'MERKEZ_HATTI_ISIK\\w+ BALISAGE_AXIAL FEUX_D.AXE LUCES_DE_EJE'],
  ['edge lights', 'KENAR_ISIK\\w+ BALISAGE_LATERAL FEUX_LATERAUX LUCES_DE_BORDE'],
  ['touchdown zone lights', 'FEUX_(?:\\w+_)?DE_ZONE_DE_TOUCHER'],
  ['runway guard lights', 'WIG_WAG'],
  ['runway status lights', 'RWSL DURUM_ISIK\\w+'],
  ['stop bar lights', "BARRES?_D'ARRET STOP_?BAR\\w* SWIATLA_POPRZECZKI"],
  ['pilot-controlled lighting', 'TELECOMMANDE PCL'],
  ['wind sock lighting', '(?:ECLAIRAGE|BALISAGE)_(?:\\w+_){0,2}MANCHE'],
  ['wind sock', 'MANCHES?_A_AIR MANGA_DE_VIENTO RUZGAR_TULUMU'],
  ['signs', '(?:BALISAGE_)?PANNEAUX? LEVHA\\w* TABELA\\w* LETREROS?'],
  ['signal lamp', 'ALDIS PISTOLA_DE_SENALES'],
  ['markings', 'MARQUAGES? BALISAGE_DIURNE ISARETLEME\\w* OZNAKOWANIE SEGNALETICA'],
  ['lighting', 'BALISAGE ECLAIRAGE FEUX ISIKLAR\\w* ISIGI LUCES LUCI SWIATLA SWIETLNE SVETLA RAZSVETLJAV\\w'],
  ['arresting gear', "BRINS?_D'ARRET BARRIERES?_D'ARRET BARIYER\\w*"],
  ['aircraft recovery service', 'KIRIM.KURTARMA'],
  ['fire and rescue service', 'RFFS SSLIA SSEI YANGIN_KATEGORI\\w* PRZECIWPOZAROWEJ ANTINCENDIO'],
  ['wildlife control service', '(?:PERIL|PREVENTION_DU_RISQUE)_ANIMALIER SPPA'],
  ['rotors-running refuelling', 'RAVITAILLEMENT_ROTOR'],
  ['fuel payment', 'PAIEMENTS?(?=_(?:CARBURANT|JET|AVGAS|100LL))'],
  [
    'fuel',
    '(?<!LA_STATION_D.)R?AVITAILLEMENT AVT CARBURANTS? COMBUSTIBLE CARBURANTE YAKIT PALIWA? GORIV[OA] JET[_-]A-?1 AVGAS 100LL',
  ],
  ['oxygen', 'OKSIJEN OXYGENE'],
  ['customs', 'DOUANES? ADUANAS? DOGANA GUMRUK'],
  ['ground handling', 'ASSISTANCE_EN_ESCALE HANDLING'],
  ['ground equipment', 'K-LOADER CEKI_DEMIRI MERDIVEN GPU'],
  ['terminal services', 'TERMINAL_HIZMET\\w+'],
  ['backup power', 'ALIMENTATION_ELECTRIQUE'],
  ['data link departure clearance', 'DCL CLEARANCE_DEPART DATALINK_DEPARTURE'],
  ['CPDLC', 'CPDLC'],
  ['digital ATIS', 'DIGITAL_ATIS D-ATIS'],
  ['ATIS', 'ATIS'],
  ['automatic weather broadcast', 'STAP'],
  ['automatic METAR', 'METAR.AUTO'],
  ['ceilometer', 'SILYOMETRE TELEMETRE'],
  ['RVR measurement', 'RVR(?=_PISTE) TRANSMISSOMETRE DE_RVR'],
  ['anemometer', 'ANEMOMETR[EO]'],
  ['weather service', 'METEOROLOGIQUES? METEOROLOSKE METEOROLOJI'],
  ['take-off minima', '(?:MINIM\\w+|MNM|RVR)_(?:AU_|DE_)?(?:TKOF|DECOLLAGE) DECOLLAGE(?=_INTERDIT_SI_RVR)'],
  ['operating minima', 'MINIMAS? MNM_AD'],
  ['low-visibility procedures', 'LVP LVO'],
  ['precision approach radar', 'PAR(?=_?\\(|_HIZMET|_INUTILISABLE|_HORS)'],
  ['radar', '(?<!GUIDAGE_)RADAR ASR GCA PSR SSR'],
  ['air traffic service', 'HAVA_TRAFIK_KONTROL SERVICES?_AT[SC]'],
  ['English-language AFIS', 'AFIS_EN_ANGLAIS'],
  ['approach path', 'TROUEES TROUEE_(?:NOMINALE|\\d{3})'],
  ['runway strip', 'BANDE_(?:DE_PISTE|AMENAGEE) FRANJAS?(?=_(?:DE_)?RWY)'],
  ['turn pad lights', 'DONUS_CEBI_KENAR'],
  ['turn pad', 'RAQUETTE DONUS_CEBI'],
];

/** Operations that a notice can restrict without naming a facility. */
export const OPERATIONS: readonly PhraseRow[] = [
  ['take-off and landing', 'DECOLLAGES?_ET_ATTERRISSAGES? ATTERRISSAGES?_ET_DECOLLAGES?'],
  ['landing', 'ATTERRISSAGES?(?=_(?:\\w+_){0,5}INTERDIT)'],
  ['diversions', 'DEROUTEMENTS?'],
  ['training flights', 'ENTRAINEMENTS? LOTY_SZKOL\\w+'],
  ['VFR routes', 'CORREDORES_VISUALES ROTAS?_(?:VFR|VISUAIS) (?:ITINERAIRES|CHEMINEMENTS)_VFR'],
  ['A-CDM procedure', 'A-?CDM'],
  ['180-degree turns', 'DEMI-TOURS?'],
  ['RNP approach', 'RNP_YAKLASMASI'],
  ['VFR flights', 'VFR(?=_INTERDIT)'],
];

export const SURFACES: readonly PhraseRow[] = [
  ['holding point', "POINTS?_D'ATTENTE"],
  ['stand', 'POSTES? PLOTS? STANDS? PARK_POZISYON\\w+ PUESTOS? STANOWISK\\w+ PARKIRN\\w+ PRKG'],
  [
    'apron',
    'PARKING STATIONNEMENT PLYCIE AIRE_DE_(?:TRAF+IC|FRET) APN APRON PARK_SAHA\\w+ PLYT\\w PLOSCAD PLATFORMA',
  ],
  [
    'taxiway',
    'TWYS? TAX[IY]WAYS? VOIES?_DE_CIRCULATION TAKSI_?YOL\\w+ VOZN\\w_(?:STEZ\\w|PAS) CALLE_DE_RODAJE',
  ],
  ['runway', 'RWY PISTES? PISTAS? PISTI? VPS'],
  ['helicopter landing area', 'FATO'],
  ['heliport', 'HELISTATION HELIPORTO? HELIPUERTO HLP'],
  ['private aerodrome', 'AERODROME_PRIVE AD_PRIVADO'],
  ['aerodrome', 'AERODROM[EO] AD(?![_.-]*\\d) MEYDAN HAVALIMANI HAVAALANI LOTNISK\\w'],
];

/** Units and airspace whose hours a notice can give. */
export const SERVICE_UNITS: readonly PhraseRow[] = [
  ['tower', 'TWR'],
  ['ATC', 'ATC'],
  ['ATS', 'ATS'],
  ['AFIS', 'AFIS'],
  ['CTR', 'M?CTR'],
  ['TMA', 'TMA'],
  ['flight information service', 'SIV FIS'],
  ['fire and rescue service', 'RFFS'],
  ['runway condition reporting', 'GRF'],
];
