/**
 * The header names of each column role, in the form that `parseLabel` returns: lower case, without
 * punctuation or units. Date names are in order of preference.
 */
export const COLUMN_NAMES = {
  date: [
    'date',
    'measurement date',
    'date of measurement',
    'measured at',
    'time of measurement',
    'measurement time',
    'date time',
    'datetime',
    'start date',
    'start time',
    'start',
    'datum',
    'fecha',
    'data',
    'dato',
    'дата',
    '日付',
    '日期',
    'day',
    'week of',
    'timestamp',
    'time',
  ],
  time: ['time', 'time of day', 'zeit', 'uhrzeit', 'heure', 'hora'],
  weight: [
    'weight',
    'body weight',
    'bodyweight',
    'body mass',
    'bodymass',
    'scale weight',
    'recorded weight',
    'actual weight',
    'current weight',
    'wt',
    'gewicht',
    'körpergewicht',
    'poids',
    'peso',
    'vikt',
    'vekt',
    'vægt',
    'paino',
    'waga',
    'вес',
    '体重',
    'hkquantity type identifier body mass',
    'hkquantitytypeidentifierbodymass',
  ],
  height: [
    'height',
    'body height',
    'stature',
    'length',
    'height length',
    'length height',
    'ht',
    'größe',
    'grösse',
    'körpergröße',
    'taille',
    'altura',
    'estatura',
    'altezza',
    'lengte',
  ],
  weightUnit: ['unit', 'units', 'weight unit', 'weight units', 'uom', 'einheit', 'unité', 'unidad'],
  heightUnit: ['height unit', 'height units'],
  metric: ['metric', 'type', 'measurement', 'measurement type', 'data type'],
  value: ['value', 'amount', 'quantity'],
  deleted: ['deleted', 'is deleted'],
  id: ['id'],
  profile: ['profile'],
  kind: ['kind'],
  sex: ['sex'],
  birthDate: ['birth date', 'birthdate', 'date of birth', 'birthday', 'dob'],
};

export type ColumnRole = keyof typeof COLUMN_NAMES;

/** A column whose name has one of these words is never offered as the body weight. */
export const OTHER_METRIC_PATTERN =
  /\b(fat|lean|muscle|bone|water|hydration|bmi|goal|target|trend|change|loss|lost|gain|height|waist|steps|calories|distance|heart|sleep|reps)\b/;

/** A column whose name has one of these words can tell several people apart. */
export const PERSON_PATTERN =
  /^(?!.*\b(source|device|app|scale|file)\b).*\b(profile|person|name|nickname|user|username|members?|child|patient|who|email|benutzer|utilisateur|usuario|nom|nombre)\b/;

/** A date column whose name has one of these stems is not the date of the measurement. */
export const OTHER_DATE_PATTERN = /\b(creat|updat|modif|export|end|birth|dob|goal|target)/;
