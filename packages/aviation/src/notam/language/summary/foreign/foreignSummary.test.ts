import { interpretNotamBody } from '../../index';

const summarize = (text: string, qCode?: string) =>
  interpretNotamBody({ text, qCode, locations: [] }).summary;

describe('summary of a text in another language', () => {
  it.each([
    ["VOR 'KLM' 112.300MHZ HORS SERVICE CAUSE TRAVAUX.", 'QNVAS', 'VOR KLM unserviceable'],
    ['RWY 17 PAPI CALISMIYOR. -BAKIM NEDENIYLE-', 'QLPAS', 'Runway 17 PAPI unserviceable'],
    ['LLZ/DME KOORDINATINI 401122N 0301122E OLARAK DUZELTINIZ.', 'QIDAS', 'ILS DME: published data changed'],
    ['ECLAIRAGE DU PARKING 7 INDISPONIBLE DE NUIT.', 'QMKLT', 'Apron 7 lighting not available at night'],
    [
      'BALISAGE TWY K2 HORS SERVICE : DE NUIT, SUIVRE LE VEHICULE.',
      'QLYAS',
      'Taxiway K2 lighting unserviceable',
    ],
    [
      'TWY K4 INTERDIT AUX AVIONS LOURDS SAUF URGENCE.',
      'QMXLT',
      'Taxiway K4 closed for some traffic, with exceptions',
    ],
    ['PARKING 7 : MISE EN ROUTE INTERDITE.', 'QMKLT', 'Apron 7: use restricted'],
    ['41 VE 42 NOLU PARK POZISYONLARI KAPALIDIR.', 'QMPLC', 'Stands 41 and 42 closed'],
    ['AVITAILLEMENT JET A1 INDISPONIBLE JUSQU A NOUVEL AVIS.', 'QFUAU', 'Jet A1 fuel not available'],
    [
      'ZAKAZ LETOV BALONOV V CTR.',
      'QACLP',
      'Control zone: some operations prohibited, according to the Q code',
    ],
    ['MODIFICATION FREQ SOL : LIRE 121.705MHZ', 'QCACS', 'Radio frequency changed to 121.705 MHz'],
    ['AVGAS EN POSTE FIXE INDISPONIBLE.', 'QFULT', 'AVGAS fuel not available at the pump'],
    ['DEBE LLAMAR CON ANTELACION MINIMA DE 2 HORAS.', 'QFAXX', 'Aerodrome: mandatory instructions'],
    ['SSLIA DECLASSE AU NIVEAU 3.', 'QFFCG', 'Fire and rescue service downgraded to category 3'],
    [
      'HORAIRES TWR ET CTR : 0700-1500, DIMANCHE NON ASSURE.',
      'QACAH',
      'Tower and CTR: hours of service changed',
    ],
    [
      'FREQUENCE SOL : LIRE 121.655MHZ AU LIEU DE 121.650MHZ',
      'QCACF',
      'Radio frequency changed to 121.655 MHz',
    ],
    ['MINIMA DECOLLAGE PISTE 17 MODIFIES : RVR 600M', 'QPMCH', 'Take-off minima of runway 17 changed'],
    ['SANGLIERS A PROXIMITE DE LA PISTE 17/35.', 'QMRXX', 'Runway 17/35: animal hazard'],
    ['PORTAIL NORD HORS SERVICE POUR TRAVAUX.', 'QFAXX', 'Aerodrome: a facility or service is unserviceable'],
    ['PAPI 17 ET FEUX A ECLATS HORS SERVICE.', 'QLPAS', 'Runway 17 PAPI and flashing lights unserviceable'],
    ['SI PAPI HORS SERVICE, PISTE 17 INTERDITE.', 'QMRLT', 'Runway 17: use restricted'],
    [
      'NOTAM TRIGGER - SUP AIP 301/26. CREATION DE ZONES DANGEREUSES TEMPORAIRES.',
      'QRDTT',
      'Trigger NOTAM - AIP supplement 301/26: temporary airspace restrictions',
    ],
    ['REF AIP ENR 1.9 : LIRE 12 AU LIEU DE 21.', 'QAFXX', 'Correction to an aeronautical publication'],
    ['ILS PISTE 17 : GP HORS SERVICE.', 'QIGAS', 'ILS glide path runway 17 unserviceable'],
    ['JET A1 DISPONIBLE, 100LL INDISPONIBLE.', 'QFUAU', '100LL fuel not available'],
    ['AFIS NON ASSURE', 'QSFAU', 'AFIS not available'],
    ['PISTE EN HERBE 17/35 FERMEE', 'QMRLC', 'Unpaved runway 17/35 closed'],
    ['SID ABC 1X PISTE 17 SUPPRIMEE.', 'QPDAW', 'SID ABC 1X for runway 17 withdrawn'],
    ['K TAKSIYOLUNUN K1-K2 ARASINDAKI KISMI KAPALIDIR.', undefined, 'Taxiway K partly closed'],
    ['ILS/DME PISTE 17 PARTIE GP HORS SERVICE.', 'QIGAS', 'ILS glide path runway 17 unserviceable'],
    [
      'PAPI PISTE 17 HORS SERVICE ENTRE 0800 ET 1000.',
      'QLPAS',
      'Runway 17 PAPI unserviceable at certain times',
    ],
    [
      'STAR ABC 1X RWY 17L 17R 18L INDISPONIBLES.',
      'QPAAU',
      'STAR ABC 1X for runways 17L, 17R and 18L not available',
    ],
    ['PAPI PISTE 17, 30 M DU SEUIL, HORS SERVICE.', 'QLPAS', 'Runway 17 PAPI unserviceable'],
    ['LES PILOTES SONT PRIES DE CONTACTER LE BUREAU AVANT LE VOL.', 'QFALT', 'Aerodrome notice'],
    ['POSTES DE LA ZONE NORD INDISPONIBLES.', 'QMPLC', 'Some aircraft stands not available'],
    ['PARKING 7 INDISPONIBLE SELON METEO.', 'QMKLT', 'Apron 7: use restricted'],
    [
      'UYARI CIHAZI ARIZA NEDENIYLE HATALI VE GUVENILMEZDIR.',
      'QCPCT',
      'Communication or surveillance equipment unreliable',
    ],
    [
      'NOTAM TRIGGER - SUP AIP 302/26. FERMETURE DE LA VOIE NORD.',
      'QMNTT',
      'Trigger NOTAM - AIP supplement 302/26: a closure',
    ],
    ['VOR ABC 0800-1000 ARASINDA CALISMAMAKTADIR.', 'QNVAS', 'VOR ABC unserviceable at certain times'],
    ['STAR ABC 1X INDISPONIBLE SUR R120.', 'QPAAU', 'Some STARs not available'],
    ['AIRE DE STATIONNEMENT K7 NORD FERMEE', 'QMKLC', 'Apron K7 partly closed'],
    ['ASSISTANCE AUX AERONEFS INDISPONIBLE LE 3 MAI', 'QFAXX', 'Ground handling not available'],
    ['TRAVNATA VPS 17/35 ZAPRTA.', 'QMRLC', 'Unpaved runway 17/35 closed'],
    ['NUEVO PCN: RWY17/35 PCN 40, TWY K PCN 35', 'QMBCH', 'Pavement strength changed'],
    ['CATADIOPTRES DU TWY K4 INDISPONIBLES.', 'QMXLT', 'Taxiway K4: use restricted'],
    [
      "TWY K4 LIMITE AUX AVIONS D'ENVERGURE MAX 28M",
      'QMXLT',
      'Taxiway K4 restricted by a 28 m wingspan limit',
    ],
    ['BALISE RADIO MUETTE DEPUIS LUNDI.', 'QNBAS', 'NDB: unserviceable, according to the Q code'],
    ['RWY 17 VASI ISIKLARI CALISMIYOR.', 'QLVAS', 'Runway 17 VASI unserviceable'],
    ['FEUX ENCASTRES PISTE 17 HORS SERVICE.', 'QLRAS', 'Some runway 17 lighting unserviceable'],
    ['CARBURANT ECOMIX PLUS NON DISPONIBLE.', 'QFULT', 'Some fuel not available'],
    ['LIAISON SATELLITE 4 HORS SERVICE.', 'QCDAS', 'Communication or surveillance equipment unserviceable'],
    ['LES TAXIWAYS GRAVILLONNES SONT FERMES.', 'QMXLC', 'One or more taxiways closed'],
    ['PISTE 17/35 RESERVEE AUX ACFT BASES.', 'QMRLB', 'Runway 17/35 reserved for based aircraft'],
    ['AD RESERVE AUX ULM ET AUX ACFT BASES.', 'QFALB', 'Aerodrome reserved for certain users'],
    [
      'LE TERRAIN NE PEUT PAS ETRE RETENU POUR UN DEGAGEMENT (TRAVAUX PISTE 17).',
      'QFALT',
      'Aerodrome not available as an alternate',
    ],
    ['AJOUTER : LE ROULAGE DE NUIT EST INTERDIT.', 'QFAXX', 'Aerodrome: published restrictions changed'],
    ['PREAVIS OBLIGATOIRE POUR LES DOUANES.', 'QFZAP', 'Customs: prior notice required'],
    ['PISTE 17/35 INTERDITE SI LE SOL EST GELE.', 'QMRLT', 'Runway 17/35 closed under certain conditions'],
    [
      "DECOLLAGE 35R INTERDIT EN L'ABSENCE DE VIGIE.",
      'QMRLT',
      'Runway 35R take-off prohibited under certain conditions',
    ],
    ['VDF 121.105MHZ HORS SERVICE.', 'QNXAS', 'VHF direction finder unserviceable'],
    [
      'RWY 17 ILS CATEGORY III HIZMETI VERILMEMEKTEDIR.\nRWY 35 ILS CATEGORY III HIZMETI VERILMEMEKTEDIR.',
      'QIUAS',
      'ILS CAT III runway 17 not available; other runways affected',
    ],
    ['ARRET DEFINITIF DES MESSAGES TAF.', 'QFMXX', 'TAF discontinued'],
    [
      'IL EST DEMANDE AUX TRANSPORTEURS AERIENS FRANCAIS DE NE PAS PENETRER DANS LA PARTIE NORD DE LA FIR ALPHA (XXAA).',
      'QXXCH',
      'French operators asked not to enter part of FIR XXAA',
    ],
    [
      'LES VOLS SONT ESPACES DE 5 MINUTES PAR LE CONTROLE.',
      'QPFCA',
      'Flow control procedure: activated, according to the Q code',
    ],
  ])('summarises %s', (text, qCode, expected) => {
    expect(summarize(text, qCode)).toBe(`${expected} (text not in English)`);
  });

  it('uses the English part of a bilingual notice', () => {
    const text = 'TESTO ITALIANO:\nMANICA A VENTO FUORI SERVIZIO\nENGLISH TEXT:\nWDI U/S';
    expect(summarize(text, 'QFWAS')).toBe('Wind direction indicator unserviceable');
  });
});
