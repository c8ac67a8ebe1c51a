import type { PhraseRow } from './phraseTable';

/** Radio aids, which have an identifier beside their name. */
export const NAVAIDS: readonly PhraseRow[] = [
  ['ILS DME', 'ILS[_/]DME(?!.*PARTIE_(?:GP|GLIDE|LOC|LLZ)) LLZ/DME DME_ATT\\w*'],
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
  ['VASI', 'VASIS?'],
  ['PAPI', '(?:LUCES_|FEUX_(?:DU_)?)?A?PAPI KAZALNIK_NATANCNE'],
  [
    'approach lights',
    "YAKLASMA_ISIK\\w+ (?:RAMPE|BALISAGE|FEUX)_D'APPROCHE(?!_ET_DE_PISTE) LUCES_DE_APROXIMACION SWIATLA_PODEJSCIA",
  ],
  ['flashing lights', 'FEUX_A_ECLATS? (?:STROBE|FLASH)_ISIK\\w+'],
  ['threshold identification lights', 'RTIL ESIK_TANITMA'],
  ['threshold lights', 'ESIK_ISIK\\w+ SVETLA_PRAGA FEUX_DE_SEUIL LUCES_DE_UMBRAL'],
  ['centre line lights', 'MERKEZ_HATTI_ISIK\\w+ BALISAGE_AXIAL FEUX_AXIAUX FEUX_D.AXE LUCES_DE_EJE'],
  ['edge lights', 'KENAR_ISIK\\w+ IVICNA_SVETLA BALISAGE_LATERAL FEUX_LATERAUX LUCES_DE_BORDE'],
  ['touchdown zone lights', 'FEUX_(?:\\w+_)?DE_ZONE_DE_TOUCHER TEMAS_ISIK\\w+'],
  ['runway guard lights', 'WIG_WAG FEUX_DE_PROTECTION_DE_PISTE'],
  ['runway status lights', 'RWSL DURUM_ISIK\\w+'],
  ['stop bar lights', "BARRES?_D'ARRET STOP_?BAR\\w* SWIATLA_POPRZECZKI"],
  ['pilot-controlled lighting', 'TELECOMMANDE PCL'],
  ['wind sock lighting', '(?:ECLAIRAGE|BALISAGE)_(?:\\w+_){0,2}MANCHE'],
  ['wind sock', 'MANCHES?_A_AIR MANGA_DE_VIENTO RUZGAR_TULUMU'],
  ['VOR checkpoint sign', 'VOR_KONTROL_NOKTASI_LEVHA\\w*'],
  ['edge markers', 'OZNACZNIKI_KRAWEDZI BALISES_DE_BORD'],
  ['signs', '(?:BALISAGE_)?PANNEAUX? LEVHA\\w* TABELA\\w* LETREROS?'],
  ['lighted landing T', 'ISIKLI_T'],
  ['signal lamp', 'ALDIS PISTOLA_DE_SENALES'],
  ['markings', 'MARQUAGES? MARQUES BALISAGE_DIURNE ISARETLEME\\w* OZNAKOWANIE SEGNALETICA'],
  ['lighting', 'BALISAGE ECLAIRAGE FEUX ISIKLAR\\w* ISIGI LUCES LUCI SWIATLA SWIETLNE SVETLA RAZSVETLJAV\\w'],
  ['arresting gear', "BRINS?_D'ARRET BARRIERES?_D'ARRET BARIYER\\w*"],
  ['water rescue equipment', 'MOYENS?_NAUTIQUES?'],
  ['rescue vehicle', 'KURTARMA_ARACI'],
  ['aircraft recovery service', 'KIRIM.KURTARMA'],
  ['fire and rescue service', 'RFFS SSLIA SSEI YANGIN_KATEGORI\\w* PRZECIWPOZAROWEJ ANTINCENDIO'],
  ['wildlife control service', '(?:PERIL|PREVENTION_DU_RISQUE)_ANIMALIER SPPA'],
  ['rotors-running refuelling', 'RAVITAILLEMENT_ROTOR'],
  ['fuel payment', 'PAIEMENTS?(?=_(?:CARBURANT|JET|AVGAS|100LL)) AVITAILLEMENT(?=[^:]*:_PAIEMENT)'],
  [
    'fuel',
    '(?<!LA_STATION_D.)R?AVITAILLEMENT AVT CARBURANTS? COMBUSTIBLE CARBURANTE YAKIT PALIWA? GORIV[OA] JET[_-]A-?1 AVGAS 100LL',
  ],
  ['oxygen', 'OKSIJEN OXYGENE'],
  ['customs', 'DOUANES? ADUANAS? DOGANA GUMRUK'],
  ['ground handling', 'ASSISTANCE_(?:EN_ESCALE|AUX_AERONEFS) HANDLING'],
  ['ground equipment', 'K-LOADER CEKI_DEMIRI MERDIVEN GPU'],
  ['terminal services', 'TERMINAL_HIZMET\\w+'],
  ['backup power', 'ALIMENTATION_ELECTRIQUE'],
  ['data link departure clearance', 'DCL CLEARANCE_DEPART DATALINK_DEPARTURE'],
  ['VHF direction finder', 'VDF GONIO\\w*'],
  ['CPDLC', 'CPDLC'],
  ['digital ATIS', 'DIGITAL_ATIS D-ATIS'],
  ['ATIS', 'ATIS'],
  ['automatic weather broadcast', 'STAP'],
  ['automatic METAR', 'METAR.(?:EN_OBS_)?AUTO'],
  ['TAF', 'TAF'],
  ['AWOS', 'AWOS'],
  ['ceilometer', 'SILYOMETRE TELEMETRE'],
  ['RVR measurement', 'RVR(?=_PISTE) TRANSMISSOMETRE DE_RVR'],
  ['anemometer', 'ANEMOMETR[EO]'],
  ['weather service', 'METEOROLOGIQUES? METEOROLOSKE METEOROLOJI'],
  ['take-off minima', '(?:MINIM\\w+|MNM|RVR)_(?:AU_|DE_)?(?:TKOF|DECOLLAGE) DECOLLAGE(?=_INTERDIT_SI_RVR)'],
  ['operating minima', 'MINIMAS?(?!_DE_(?:\\d|SEGURIDAD)) MNM_AD'],
  ['low-visibility procedures', 'LVP LVO'],
  ['precision approach radar', 'PAR(?=_?\\(|_HIZMET|_VE_|_INUTILISABLE|_HORS)'],
  ['minimum safe altitude warning', 'MSAW'],
  ['radar', '(?<!GUIDAGE_)RADAR ASR GCA PSR SSR'],
  ['air traffic control', 'HAVA_TRAFIK_KONTROL SERVICES?_(?:ATC|D[EU]_CONTROLE)'],
  ['air traffic service', '(?<!HORS_)SERVICES?_ATS'],
  ['flight information service', "SERVICE_D'INFORMATION_DE_VOL"],
  ['radio coverage', 'POKRYCIE_RADIOWE COUVERTURE_(?:RADIO|VHF)'],
  ['English-language AFIS', 'AFIS_EN_ANGLAIS'],
  ['AFIS', '^(?:SERVICE_)?AFIS'],
  ['approach path', 'TROUEES TROUEE_(?:NOMINALE|\\d{3})'],
  ['runway strip', 'BANDE_(?:DE_PISTE|AMENAGEE) FRANJAS?(?=_(?:DE_)?RWY)'],
  ['turn pad lights', 'DONUS_CEBI_KENAR'],
  ['turn pad', 'RAQUETTE DONUS_CEBI'],
];

/** Operations that a notice can restrict without naming a facility. */
export const OPERATIONS: readonly PhraseRow[] = [
  ['take-off and landing', 'DECOLLAGES?_ET_ATTERRISSAGES? ATTERRISSAGES?_ET_DECOLLAGES?'],
  ['landing', 'ATTERRISSAGES?(?=_(?:\\w+_){0,5}INTERDIT)'],
  ['take-off', 'DECOLLAGES?(?=_(?:\\w+_){0,5}INTERDIT)'],
  ['circuits', '^TOURS?_DE_PISTE'],
  ['diversions', 'DEROUTEMENTS?'],
  ['training flights', 'ENTRAINEMENTS? LOTY_SZKOL\\w+'],
  ['VFR routes', 'CORREDORES_VISUALES ROTAS?_(?:VFR|VISUAIS) (?:ITINERAIRES|CHEMINEMENTS)_VFR'],
  ['A-CDM procedure', 'A-?CDM'],
  ['180-degree turns', 'DEMI-TOURS?'],
  ['omnidirectional departures', 'DEP(?:ARTS?)?_OMNIDIRECTIONNELS?'],
  ['RNP approach', 'RNP_YAKLASMASI'],
  ['IFR procedures', '^PROCEDURES?_IFR(?=_INTERDIT)'],
  ['VFR flights', 'VFR(?=_(?:DE_NUIT_)?INTERDIT)'],
];

/** Subjects that stand for a class, of which an unlisted word beside them may select a part. */
export const COLLECTIVE_SUBJECTS: readonly string[] = ['lighting', 'fuel', 'signs', 'markings'];

/** Words that select no part of a subject. */
export const NEUTRAL_WORDS: readonly PhraseRow[] = [
  [
    '',
    `LES? DES? DU SUR EST SONT TOUS TOUT TUM NON REVETUE HERBE LUMINEUX NOCTURNE NUIT STATION SERVICE SER ABASTECIMIENTO
    HIZMETI IKMALI YAG SISTEM\\w* TANKOWANIE PAS AIRE MOUVEMENT YONLENDIRME`,
  ],
];

export const SURFACES: readonly PhraseRow[] = [
  ['holding point', "POINTS?_D'ATTENTE"],
  ['helicopter stand', '(?:POSTE|PLOT|STAND)S?_HELICO\\w*'],
  ['stand', 'POSTES? PLOTS? (?:HARD)?STANDS? PARK_POZISYON\\w+ PUESTOS? STANOWISK\\w+ PARKIRN\\w+ PRKG'],
  [
    'apron',
    'PARKING STATIONNEMENT PLYCIE AIRE_DE_(?:TRAF+IC|FRET) APN APRON PARK_SAHA\\w+ PLYT\\w PLOSCAD PLATFORMA',
  ],
  [
    'taxiway',
    'TWYS? TAX[IY]WAYS? VOIES?_DE_CIRCULATION TAKSI_?YOL\\w+ VOZN\\w_(?:STEZ\\w|PAS) (?:CALLES?_DE_)?RODAJES?',
  ],
  ['runway', 'RWY PISTES? PISTAS? PISTI? VPS'],
  ['helicopter landing area', 'FATO'],
  ['heliport', 'HELISTATION HELIPORT[OU]? HELIPUERTO HLP'],
  ['private aerodrome', 'AERODROME_PRIVE AD_PRIVADO'],
  ['aerodrome', 'AERODROM[EO] AD(?![_.-]*\\d) MEYDAN HAVALIMANI HAVAALANI LOTNISK\\w'],
];

/** Units and airspace whose hours a notice can give. */
export const SERVICE_UNITS: readonly PhraseRow[] = [
  ['tower', 'TWR'],
  ['ATC', 'ATC'],
  ['approach control', 'APP'],
  ['ATS reporting office', 'ARO ATS_PRIJAVNOG'],
  ['ATS', 'ATS'],
  ['AFIS', 'AFIS'],
  ['CTR', 'M?CTR'],
  ['TMA', 'TMA'],
  ['flight information service', 'SIV FIS'],
  ['fire and rescue service', 'RFFS'],
  ['runway condition reporting', 'GRF'],
];
