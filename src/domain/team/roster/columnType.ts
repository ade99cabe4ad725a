import { createWordSet, DETAIL_WORDS, hasOnlyWordsIn } from './vocabulary';

/** `number` can also be a row index, whereas `shirtNumber` cannot. */
export type ColumnType =
  | 'name'
  | 'firstName'
  | 'surnamePrefix'
  | 'lastName'
  | 'shirtNumber'
  | 'number'
  | 'detail';

// These qualify a header without changing its type, as in `Player's full name`.
const PLAYER_WORDS = createWordSet(`
  player member child athlete participant student jugador jugadora jogador
  jogadora atleta spieler spielerin mitglied joueur joueuse giocatore calciatore
  speler oyuncu игрок игрока اللاعب 選手 球员 队员 선수
`);
const QUALIFIERS = createWordSet(
  's full preferred completo complet volledige de del do da du di y e et الكامل',
);

// Each key is a whole header without spaces, so `Parent name` and `Phone
// number` have no type.
const HEADER_KEYS: readonly [ColumnType, ReadonlySet<string>][] = [
  [
    'name',
    createWordSet(`
      name names fullname displayname nombre nombreapellidos
      nombreapellido apellidosnombre nome nomecognome cognomenome nominativo
      spielername nom nomprénom prénomnom naam ad adı isim adsoyad adısoyadı
      имя фио фамилияимя الاسم اسم 名前 氏名 選手名 姓名 名字 이름 성명
    `),
  ],
  [
    'firstName',
    createWordSet(`
      first firstname givenname forename primeironome vorname prénom voornaam
      الاسمالأول 名
    `),
  ],
  ['surnamePrefix', createWordSet('tussenvoegsel tussenvoegsels')],
  [
    'lastName',
    createWordSet(`
      last lastname surname familyname apellido apellidos primerapellido
      sobrenome nachname familienname nomfamille cognome achternaam soyad soyadı
      soyisim фамилия اسمالعائلة اللقب 姓
    `),
  ],
  [
    'shirtNumber',
    createWordSet(`
      shirt shirtnumber shirtno jersey jerseynumber jerseyno jerseynum squadnumber squadno
      kitnumber kitno uniform uniformnumber dorsal camiseta númerocamiseta camisa
      camisola númerocamisa nocamisa trikot trikotnummer trikotnr rückennummer
      maillot numéromaillot nmaillot maglia numeromaglia nmaglia rugnummer rugnr
      shirtnummer forma formano formanumarası رقمالقميص 背番号 球衣号码 등번호
    `),
  ],
  [
    'number',
    createWordSet(`
      number no n nr nro num número nummer numara номер الرقم رقم 番号 号码 번호
    `),
  ],
  ['detail', DETAIL_WORDS],
];

/** Returns the type of the column whose header has the word keys `words`. */
export function getColumnType(words: readonly string[]): ColumnType | null {
  if (hasOnlyWordsIn(words, PLAYER_WORDS)) {
    return 'name';
  }
  const key = words
    .filter(word => !PLAYER_WORDS.has(word) && !QUALIFIERS.has(word))
    .join('')
    .replace(/^player/, '');
  return HEADER_KEYS.find(([, keys]) => keys.has(key))?.[0] ?? null;
}
