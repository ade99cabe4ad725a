import { getNameKey, splitWords } from '@domain/text';

/** Returns the words of `text` in lower case, without accents. */
function getWordKeys(text: string): string[] {
  return splitWords(
    getNameKey(text)
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, ''),
  );
}

const createWordSet = (words: string): Set<string> =>
  new Set(getWordKeys(words));

/** Words that stand beside a name: positions, and labels of other data. */
const ANNOTATION_WORDS = createWordSet(`
  gk df mf fw def mid fwd goalkeeper goalie keeper defender defence defense
  midfield midfielder winger striker captain born tel phone
`);

/** These can also be initials, so they count only beside a shirt number. */
const POSITION_CODES = createWordSet(
  'cb lb rb lwb rwb cm dm am lm rm cdm cam lw rw cf st',
);

const STAFF_WORDS = createWordSet(
  'coach manager referee trainer entrenador técnico тренер',
);

const TITLE_WORDS = createWordSet(`
  name names team squad roster lineup players starting starters subs
  substitutes reserves goalkeepers defenders midfielders forwards fc vs match
  season export exported report total
`);
// An age group, and title words that do not split at spaces.
const TITLE_PATTERN = /\bu-?\d\d?s?\b|\bline.up\b|名[单單簿]/i;

/** Words that qualify a header, as in `Player's full name`. */
const PLAYER_WORDS = createWordSet(`
  player players member child athlete jugador jogador spieler joueur giocatore
  speler игрок full
`);

// Each key is a whole header without spaces, so `Parent name` and `Phone
// number` match nothing. A `number` can also be a row index.
const HEADER_KEYS = {
  name: createWordSet('name nombre nome nom naam имя фио الاسم 名前 氏名 姓名'),
  firstName: createWordSet(
    'first firstname givenname forename vorname prénom voornaam',
  ),
  lastName: createWordSet(`
    last lastname surname familyname apellido apellidos sobrenome nachname
    cognome achternaam фамилия
  `),
  shirtNumber: createWordSet(`
    shirt shirtnumber shirtno jersey jerseynumber jerseyno squadnumber squadno
    kitnumber uniformnumber dorsal camisa trikot maglia rugnummer 背番号
  `),
  number: createWordSet('number no n nr num número nummer номер الرقم 号码'),
};

export type ColumnType = keyof typeof HEADER_KEYS;

export function isAnnotation(text: string): boolean {
  return ANNOTATION_WORDS.has(text.toLowerCase().replace(/[.:]$/, ''));
}

export function isPositionCode(text: string): boolean {
  return text.split('/').every(code => POSITION_CODES.has(code.toLowerCase()));
}

export function isStaffRole(text: string): boolean {
  return getWordKeys(text).some(word => STAFF_WORDS.has(word));
}

export function isTitle(text: string): boolean {
  return (
    TITLE_PATTERN.test(text) ||
    getWordKeys(text).some(word => TITLE_WORDS.has(word))
  );
}

export function getColumnType(header: string): ColumnType | undefined {
  const words = getWordKeys(
    header.replace(/[#№]/g, ' no ').replace(/['’]s\b|\(.*/gi, ''),
  );
  const key = words.filter(word => !PLAYER_WORDS.has(word)).join('');
  return key === '' && words.length > 0
    ? 'name'
    : (Object.keys(HEADER_KEYS) as ColumnType[]).find(type =>
        HEADER_KEYS[type].has(key),
      );
}
