import { getNameKey, splitWords } from '@domain/text';

/** Returns the words of `text` in lower case, without accents. */
export function getWordKeys(text: string): string[] {
  return /^[ -~]*$/.test(text)
    ? (text.toLowerCase().match(/[a-z\d]+/g) ?? [])
    : splitWords(
        getNameKey(text)
          .normalize('NFD')
          .replace(/[\u0300-\u036f]/g, ''),
      );
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(getWordKeys(words));
}

/** Text that contains one of these is not a name, so none is a common name. */
export const TITLE_WORDS = createWordSet(`
  team teams squad roster lineup players list teamsheet starting starters subs
  substitutes reserves versus fc afc club united league season cup
  tournament match matchday game fixture training kickoff confirmed waitlist
  football soccer academy athletic city rovers wanderers juniors boys girls
  total export exported generated report sheet omitted deleted
  today tonight tomorrow yesterday tuesday wednesday thursday saturday week
  hi hello all everyone guys please thanks cheers bring our this there
  equipo plantilla alineación convocatoria convocados convocadas jugadores
  jugadoras titulares suplentes partido temporada lista hola gracias
  lunes martes miércoles jueves viernes sábado
  equipa equipe elenco escalação jogadores jogadoras reservas confirmados jogo
  pelada futebol obrigado hoje amanhã terça feira
  mannschaft jugend aufstellung startelf ersatzbank spiel spieltag saison gegen
  hallo danke heute dienstag mittwoch donnerstag samstag für
  effectif composition compo joueurs joueuses titulaires remplaçants convoqués
  liste contre bonjour demain mercredi jeudi vendredi samedi dimanche
  squadra formazione convocati giocatori titolari riserve partita calcetto ciao
  grazie domani lunedì martedì mercoledì giovedì venerdì
  selectie opstelling spelers wissels wedstrijd tegen bedankt zaterdag zondag
  takım kadro kadrosu oyuncular yedekler maçı listesi cumartesi
  состав команда игроки запасные матч список
  الفريق فريق التشكيلة تشكيلة قائمة اللاعبين البدلاء مباراة
`);

// Chinese, Japanese and Korean titles have no spaces between words.
const TITLE_SUBSTRING =
  /名单|名單|阵容|陣容|首发|首發|替补|替補|比赛|报名|接龙|メンバー|スタメン|チーム|名簿|先発|控え|試合|명단|선발/;
const AGE_GROUP_OR_FORMAT =
  /\b(?:u-?|under[ -]?|sub-|[jm]o)\d\d?s?\b|^vs\.? |\ba[ -]side\b|\bline[ -]up\b|\bkick[ -]off\b|\b\d\d? ?[vx] ?\d/i;

/**
 * Roles that are removed from either end of a name without further evidence.
 */
export const UNAMBIGUOUS_ROLES = createWordSet(`
  gk goalkeeper goalie goleiro torwart kaleci captain capt
`);

/** Positions, groups and attendance states. These alone are not a name. */
export const ROLE_WORDS: ReadonlySet<string> = new Set([
  ...UNAMBIGUOUS_ROLES,
  ...createWordSet(`
  goalkeepers keeper keepers goal defence defense defender defenders fullback
  midfield midfielder midfielders winger wingers forward forwards striker
  strikers attack attacker attackers attacking defensive left right centre center
  bench sub substitute reserve starter numbers shirts available playing waiting
  yes ok maybe paid tbc tbd
  portero porteros arquero defensa defensas medio medios centrocampista
  centrocampistas delantero delanteros lateral central extremo banquillo capitán
  goleiros guarda redes defesa defesas zagueiro zagueiros volante meia meias
  atacante atacantes ataque avançado linha banco espera capitão confirmado pago vaga
  abwehr verteidiger mittelfeld angriff stürmer ersatz bank kapitän
  gardien gardiens défenseur défenseurs milieu milieux attaque attaquant
  attaquants banc capitaine
  portiere portieri difesa difensore difensori centrocampo centrocampisti attacco
  attaccante attaccanti panchina capitano
  doelman verdediging verdediger middenveld middenvelder aanval aanvaller wissel
  defans orta forvet yedek kaptan
  вратарь вратари защита оборона защитник защитники полузащита полузащитник
  полузащитники нападение атака нападающий нападающие запас капитан
  حارس مرمى دفاع الدفاع مدافع وسط الوسط هجوم الهجوم مهاجم الاحتياط
  门将 守门员 后卫 中场 前锋 队长 ベンチ サブ キャプテン
`),
]);

/** Roles that can also be a name or initials, so context has to decide. */
export const AMBIGUOUS_ROLES = createWordSet(`
  g d m f c vc df mf fw def mid fwd att cb lb rb lcb rcb wb lwb rwb fb sw dm cm
  am lm rm cdm cam lw rw cf st ss wing back
  por dfc ld li mc mcd mco med del dc ei gol gr zag lat vol mei ata ala pivô fixo
  tw tor iv lv rv zm om ms sturm gb dg dd mil bu dif cen cc spits saha
  no si sim ja nein oui non
`);

/** Words that introduce or follow an age, a date or contact details. */
export const DETAIL_WORDS = createWordSet(`
  age aged years yrs yo old born dob tel phone mobile mob cell email mail
  edad años teléfono idade anos telefone alter jahre jahrgang jg geb telefon
  ans téléphone età anni leeftijd jaar yaş возраст лет тел العمر سنة 年齢 年龄
  歳 才 岁 歲
`);

/** Labels whose value is one or two people who do not play. */
export const STAFF_WORDS = createWordSet(`
  coach coaches manager assistant referee ref staff physio entrenador dt árbitro
  técnico treinador trainer betreuer schiedsrichter entraîneur arbitre allenatore
  antrenör тренер المدرب 教练 主教练 監督 コーチ
`);

/** Labels whose value is a match detail or the players who are absent. */
export const METADATA_WORDS = createWordSet(`
  venue where when date location address pitch ground kit meet opponent
  note notes out absent injured unavailable lugar fecha hora cancha
  bajas local data horário ort datum treffpunkt treffen lieu rdv absents luogo
  ritrovo assenti locatie verzamelen afwezig yer saat tarih место дата время
  المكان 时间 地点 場所 会場 日時 集合
`);

export const MONTHS = createWordSet(`
  january february march july september october november december feb apr aug sep
  sept oct nov enero febrero marzo junio agosto septiembre octubre noviembre
  diciembre janeiro fevereiro maio junho julho setembro outubro novembro dezembro
  januar februar märz oktober dezember janvier février juin juillet août
  septembre octobre novembre décembre gennaio febbraio giugno luglio settembre
  ottobre dicembre januari februari maart
`);

/** Months that are also given names. */
export const AMBIGUOUS_MONTHS = createWordSet(`
  jan mar april may june jun jul august dec abril mayo julio março mai juni juli
  mars avril aprile maggio mei augustus
`);

// At either end of a name, these can be initials.
const PREPOSITIONS = createWordSet('at for vs');

const CONNECTING_WORDS = createWordSet('the of on de del do da du di s');

/** Returns whether `text`, whose word keys are `words`, is a title or prose. */
export function isTitle(text: string, words: readonly string[]): boolean {
  return (
    hasWordIn(words, TITLE_WORDS) ||
    hasWordIn(words.slice(1, -1), PREPOSITIONS) ||
    TITLE_SUBSTRING.test(text) ||
    AGE_GROUP_OR_FORMAT.test(text)
  );
}

export function hasWordIn(
  words: readonly string[],
  wordSet: ReadonlySet<string>,
): boolean {
  return words.some(word => wordSet.has(word));
}

/**
 * Returns whether `words`, apart from connecting words, are all in `wordSets`.
 */
export function hasOnlyWordsIn(
  words: readonly string[],
  ...wordSets: ReadonlySet<string>[]
): boolean {
  const isListed = (word: string): boolean =>
    wordSets.some(wordSet => wordSet.has(word));
  return (
    words.some(isListed) &&
    words.every(word => isListed(word) || CONNECTING_WORDS.has(word))
  );
}
