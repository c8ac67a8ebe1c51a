import type { PhraseRow } from './phraseTable';

export const HOURS = 'hours of service changed';
export const CHANGED = 'published data changed';
export const INSTRUCTED = 'mandatory instructions';
export const NOTICE_REQUIRED = 'prior notice required';
export const RESTRICTED = 'use restricted';

/** States that take the subject out of use. */
export const OUTAGES: readonly PhraseRow[] = [
  [
    'unserviceable',
    `HORS_SERVICES? U/S EN_PANNE CALISMAMAKTADIR CAL[IS]{2}MIYOR GAYRI_?FAAL\\w* NE_DELUJE\\w* VAN_UPOTREBE NEISPRAV\\w+
    MIMO_PREVADZKY FUERA_DE_SER\\w* FUORI_SERVIZIO INOPERA(?:TIV[OA]S?|NTE) NIECZYNN\\w NIESPRAWN\\w`,
  ],
  [
    'not available',
    `INDISPONIBLES? NON?_DISPONIB\\w+ NOT?_AVBL NON_(?:ASSURE|RENDU|FOURNI|SECOURU)\\w* NIEDOSTEPN[AEY] NI_NA_(?:VOLJO|RAZPOLAGO)
    NIE_DO_UZYTKU NIE_BYC_ZAPEWNION\\w NE_PAS_ETRE_ASSURE\\w* (?:ALIN|SAGLAN|VERIL|YAPIL|BULUN|KULLANIL)[AE]?M[AE](?:M[AE]KT[AE]D|Y[AE]C[AE]KT)IR YOKTUR AUCUN_SERVICE_ATS PAS_D(?=.AVITAILLEMENT|E_DEROUTEMENT)E?`,
  ],
  ['unusable', 'INUTILISABLES? KULLANIM_DISIDIR NAJ_SE_NE_UPORABLJA NE_SME_UPORABLJATI'],
  ['permanently closed', 'DEFINITIVEMENT_FERMEE? (?:FERMEE?|CLSD)_DEFINITI\\w+ FERMETURE_DEFINITIVE'],
  [
    'closed',
    `FERMEE?S? CLSD KAPALI(?:DIR)? KAPATILMISTIR CERRAD[OA]S? FECHAD[OA] ENCERRAD[OA] CHIUS[OAE] ZAPRT[AEOI]? ZATVOREN[AEO]?
    ZAMKNIET[AEY] UZAVRET[AE]`,
  ],
  ['prohibited', 'INTERDITE?S? PROHIBID[OA]S? VIETAT[OAEI] YASAKTIR ZABRONION[AEY]'],
  ['suspended', 'SUSPENDUE?S? SUSPENDID[OA]S? SOSPES[OA]'],
  ['deactivated', 'DESACTIVEE?S?'],
  ['missing', '^ABSENCE_DE EFFACEE?S?'],
  ['withdrawn', 'SUPPRIMEE?S? KALDIRILMISTIR'],
  ['discontinued', '^ARRET_(?:DEFINITIF|COMPLET|DE_LA)'],
];

export const STATES: readonly PhraseRow[] = [
  ...OUTAGES,
  [
    HOURS,
    `^(?:MODIFICATION_(?:DES_)?|NIVEAUX_ET_|NOUVEAUX_)?HOR(?:AIRES?|ARIO)? MODIFICATION_HOR GODZINY_PRACY RADNO_VREME
    DELOVNI_CAS CALISMA_SAAT\\w+(?=:|_ASAGIDA) NUEVO_SKED`,
  ],
  ['on test', 'W_TESCIE EN_ESSAIS? EN_PRUEBAS? TEST_OLARAK'],
  ['of limited reliability', 'TAHDITLI_GUVENILIR\\w*'],
  ['unreliable', 'GUVENILMEZ\\w*'],
  ['not possible by card', 'IMPOSSIBLE_PAR_(?:CB|CARTE)'],
  ['not calibrated', 'SINIFSIZDIR'],
  ['not suitable for some traffic', 'ICIN_UYGUN_DEGILDIR'],
  ['non-standard', 'STANDART_DEGILDIR'],
  ['downgraded to a taxiway', 'DECLASSEE_EN_(?:VOIE_DE_CIRCULATION|TAXIWAY|TWY)'],
  ['downgraded', 'DECLASSEE?S? DEGRADEE?S? DEGRADAD[OA] SE_REDUCE REDUIT(?=_NIVEAU|_A_\\d)'],
  ['upgraded', 'YUKSELTILMISTIR PODWYZSZONA PODNIESIONA'],
  ['narrowed', 'ZWEZONA'],
  ['reserved for certain users', 'RESERVEE?S?_(?:DE_NUIT_)?AUX?'],
  [NOTICE_REQUIRED, 'PREAVIS(?=_(?:\\w+_)?(?:EXIGE|OBLIGATOIRE))'],
  ['open to towing only', 'SADECE_TOWING'],
  [
    'on prior request',
    'SUR_PPR PPR(?=_\\d|_LA_VEILLE|_OBLIGATOIRE) IKAZLA IKAZ_ILE ONCEDEN ONCESINDEN DEMANDE_OBLIGATOIRE PO_WCZESNIEJSZYM_ZGLOSZENIU',
  ],
  [
    RESTRICTED,
    `LIMITEE?S?_AUX? LIMITEE?S?(?=_A_|_?:|$) LIMITATIONS? RESTRICTIONS? RESTREINTE?S? LTD OMEJEN\\w? OGRANICEN\\w? KISITLI
    TAHDITLI SUSPENSION SOUMISE?S?_A UNIQUEMENT SADECE YALNIZCA TYLKO WYLACZNIE SOLO DOSTEPN\\w_DLA`,
  ],
  ['available', 'AVBL$ DISPONIBLES?$'],
  ['open', '(?:TAKSI_?YOLU|PISTI|POZISYONU)_(?:TRAFIGE_)?ACIKTIR$'],
  ['now in service', '(?:RE)?MISE?_EN_SERVICE INSTALLEE?S? INSTL HABILITAD[OA] VZPOSTAVLJEN\\w?'],
  [
    CHANGED,
    `LIRE AJOUT(?:ER)? SUPPRIMER SUPPRESSION REMPLACE[RE]*S? MODIFI(?:CATIONS?|EE?S?|CA) CHANGEMENTS? CORRECTION NOUVELLES?
    REHAUSSEE?S? DONDE_DICE INCORPORA CAMBIA\\w* NUEV[OA]S? POWINNO_BYC ZMIANA UAKTUALNIENIE DUZELT\\w+ DEGIS(?:TIRIL)?MISTIR EKLEYINIZ IHDAS_EDIL\\w+ CZYTAJ USUN_TEKST ELIMINESE SE_ELIMINA
    DUZENLENMISTIR NAJ_SE_BERE NAMESTO REORIENTATION REORGANISATION ZMIANY`,
  ],
  [
    INSTRUCTED,
    'OBLIGATOIRES? OBLIGATION IMPERATI\\w+ DOI(?:VEN)?T GEREKMEKTEDIR DEBE(?:RA)?N? OBA?VEZN[AO] MUSZA',
  ],
];

/** What limits an outage or a ban. */
export const LIMITS: readonly PhraseRow[] = [
  [
    'at certain times',
    'EN_DEHORS HORS_(?:HOR\\w*|ATS) PENDANT LORSQUE QUAND DE_JOUR (?:LUN|MAR|MERCRE|JEU|VENDRE|SAME)DIS? DIMANCHES? SAATLER\\w*_(?:HARIC|DISI|ARASI|SONRASI)\\w+ DURANTE PODCZAS (?:ENTRE|BTN)_\\d\\d[H:]?\\d\\d_(?:ET|Y|AND) \\d{4}Z?-\\d{4}Z?_ARASI\\w*(?!_\\d)',
  ],
  ['under certain conditions', "SI EN_CAS EN_(?:L')?ABSENCE"],
  ['at night', 'DE_NUIT GECE'],
  ['at the pump', 'EN_POSTE_FIXE EN_LIBRE.SERVICE'],
  ['in low visibility', 'PAR_RVR'],
  ['at or below a given level', '(?:FL\\d+|\\d+FT)_VE_ALTI\\w*'],
  ['above a given level', 'AU.DESSUS_D[EU]_(?:FL_?)?\\d+\\w*'],
  ['for jet aircraft', 'JET_(?:UCAK_)?TRAFI\\w+ AUX_REACTEURS'],
  ['for fixed-wing aircraft', 'SABIT_KANAT\\w+'],
  ['for take-off and landing', 'INIS[_/](?:VE_)?KALKIS\\w*'],
  ['for landing', "INISE PARA_LDG A_L'ATTERRISSAGE"],
  ['for take-off', 'KALKISA PARA_TKOF AU_DECOLLAGE'],
  [
    'for some traffic',
    `POUR(?!_TOUS_LES_AERONEFS$|_TRAVAUX|_MAINT) AUX(?!_INSTRUMENTS) PARA DLA (?<!TUM_TRAFIKLER_)ICIN (?:SIVIL|VFR)_TRAFI\\w+ UCAKLAR\\w*A
    UCUSLARINA ZA_CIVILN\\w+`,
  ],
  [
    'in part',
    `^\\d+_FEUX PARTIE(?!_(?:VOR|DME|GP|GLIDE|LOC|LLZ|TACAN)) PARTIELLEMENT ENTRE BTN MED IZMEDJU ARASI\\w* KISMI KRIZISCU BOLUMU\\w* BAZILARI ADETI METRESI TARAF DESNI LEVI
    LADO COTE CZESCIOWO ALTINDA AU_DESSUS`,
  ],
];

/** Subjects that need no state. `#` stands for the runway or the taxiway. */
export const TOPICS: readonly PhraseRow[] = [
  [
    'declared distances changed#',
    'DISTANCES_DECLAREES DIST\\w*_DECLARADAS DISTANZE_DICHIARATE TODA(?=.*[LS]DA) TORA',
  ],
  ['pavement strength changed#', 'NUEVO_PC[NR] RESISTANCE(?=.*LIRE)'],
  ['pavement strength data#', 'PCN PCR RESISTANCE'],
  ['bird hazard#', 'OISEAUX AVIAIRE GRUES_CENDREES AVES KUS PTAKOW VOLATILI'],
  ['animal hazard#', 'CHEVREUILS CERVIDES SANGLIERS GIBIER ANIMAUX ANIMALES ZWIERZYNA'],
  ['may be slippery when wet#', 'ISLAK\\w*_(?:OLDUGUNDA_)?KAYGAN'],
  ['slippery surface#', 'GLISSANTE KAYGAN RESBALADIZA'],
  ['surface damage#', 'BACHES? HUNDIMIENTO DESPRENDIMIENTOS COKME REVETEMENT_DEGRADE'],
  ['threshold displaced#', '^SEUIL(?=.*DECALE_DE) ^THR(?=.*PRZESUNIETY)'],
  ['crosswind limits#', 'VENT_(?:DE_)?TRAVERS\\w*'],
  ['runway designators changed', 'CHANGEMENT_NUMEROS_DES_PISTES NUEVOS_DESIGNADORES DESIG_MAG_CAMBIA'],
  [
    'dimensions changed#',
    'LENX?(?:/|_X_)WID NOUVELLES_DIMENSIONS ^DIMENSIONS (?:LONGUEUR|LARGEUR)_REDUITE ^LARGEUR(?=.*MODIFIEE)',
  ],
  ['towing mandatory for some aircraft#', '^TRACTAGE_OBLIGATOIRE(?=.*(?:ENVERGURE|CODE|MASSE))'],
  ['gliding competition', 'ZAWOD\\w+_SZYBOWCOW\\w+'],
  ['width data#', 'LARGEUR_(?:TWY|RWY|PISTE)'],
  ['risk of runway confusion', 'CONFUSION_DES_PISTES'],
  ['risk of runway incursion', 'INCURSION'],
  ['part of the aerodrome not visible from the tower', 'KULE\\w+_GORUNMEMEKTEDIR'],
  ['GNSS interference possible', 'BROUILLAGE'],
  ['delays possible', 'REGULATIONS_POSSIBLES POSS_DLA OPOZNIENIA'],
  ['route segments closed or restricted', 'YOL_VE_SEGMENTLER\\w*'],
  ['route segments added', 'AJOUTER_SEGMENTS'],
  ['entry ban for some aircraft', 'ZAKAZ_WLOTU IL_EST_INTERDIT_A_TOUT_AERONEF_EXPLOITE'],
  ['flight planning restrictions', '(?:RESTRYKCJE|OGRANICZENIA)_W_PLANOWANIU'],
  ['new end date of a supplement', 'NOVA_DATA_DE_FIM OBOWIAZYWANIA_PRZEDLUZONA'],
  ['work completed', 'PRACE_ZAKONCZONE'],
  ['one stage of work completed', 'ZADANIE_\\d+_ZAKONCZONE'],
  ['unmanned flights prohibited', 'ZAKAZ_(?:CIVILNYCH_)?LETOV_BEZPILOTNYCH'],
  ['microlight activity', 'ACTIVITE_ULM PISTE_(?:\\w+_)?ULM'],
  ['flooding possible#', 'INONDABLE'],
  ['new runway', '^NUEVA_RWY'],
  ['new heliport', '^NUEVO_HLP'],
  ['hot spot#', 'HOT_?SPOT'],
  ['rules for engine tests', 'MOTOR_TEST\\w* ESSAIS?_MOTEURS?'],
  ['new significant point', 'CREATION_(?:DU_)?POINT_SIGNIFICATIF'],
  ['paragliding activity', 'PARAPENTES?'],
];

export const OPERATOR_REQUESTS: readonly PhraseRow[] = [
  ['not to enter part of', 'NE_PAS_PENETRER_DANS_LA_PARTIE'],
  ['not to enter', 'NE_PAS_PENETRER_DANS_LA_TOTALITE'],
  ['to take extra care in', 'VIGILANCE_ACCRUE'],
];

export const TRIGGER_TOPICS: readonly PhraseRow[] = [
  ['flight plan buffer zones', 'ZONES?_TAMPONS?'],
  ['displaced threshold', 'SEUIL_DECALE DEPLACEMENT_DU_SEUIL'],
  ['temporary transponder mandatory zones', 'TMZ'],
  ['holding point closure', "FERMETURE_D\\w+_POINTS?_D'ATTENTE"],
  ['a closure', 'FERMETURES? ZAMKNIECIE'],
  ['procedure suspended', '(?:SUSPENSION|ZAWIESZENIE)_(?:\\w+_){0,2}PROCEDUR\\w+'],
  ['changes due to cranes', 'MODIFIE\\w+_CAUSE_GRUES?'],
  ['cranes', 'GRUES?'],
  ['work in progress', 'TRAVAUX(?!_SER(?:A|ONT))'],
];

/** Topics that are more often the reason for a notice than its subject. */
export const WORKS: readonly PhraseRow[] = [
  ['obstacles#', 'OBST OBSTACLES? ALT_AU_SOMMET'],
  ['people moving#', 'MOV_DE_PERSONAS'],
  ['glider activity#', 'PLANEURS?'],
  ['grass cutting#', 'FAUCHAGE SFALCIO CORTE_DE_(?:MALEZA|PASTO) OTLA_MUCADELE KOSZENIE'],
  ['work in progress#', 'WIP TRAVAUX TRABAJOS OBRAS LAVORI MAKIN[AE]L[AE]RI CALISMALARI CALISAN_EKIP'],
];
