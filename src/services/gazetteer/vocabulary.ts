import type { PlaceCategory } from '../places';

// Every entry is in the form that `normalizeText` returns.

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function mapWords<Value>(groups: [Value, string][]): ReadonlyMap<string, Value> {
  return new Map(
    groups.flatMap(([value, words]) => splitWords(words).map((word) => [word, value] as const)),
  );
}

/** Generic words: they select a category and are not part of the name. */
export const CATEGORY_WORDS = mapWords<PlaceCategory>([
  [
    'station',
    `station stations stn sta metro subway underground tube railway train rail mrt mtr bart gare rer
     sncf bahnhof bhf bf ubahn sbahn estacion estacio estacao subte cercanias renfe stazione
     metropolitana fs cptm eki hsr thsr`,
  ],
  ['airport', 'airport aeroport aeropuerto aeroporto flughafen luchthaven'],
  ['stadium', 'stadium stade estadio estadi stadio stadion'],
]);

/** Generic words that span several tokens, each with the word that replaces it. */
export const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/(国[際际]|國際)?(空港|[飞飛]?[机機][场場])|(국제)?공항|くうこう/g, ' airport '],
  [/(火[车車]|高[铁鐵]|地[铁鐵]|捷[运運]|港[铁鐵]|[台臺][铁鐵]|[车車])站/g, ' station '],
  [/[駅站]|地下鉄|地[铁鐵]|捷[运運]|港[铁鐵]|高[铁鐵]|지하철역?/g, ' station '],
  // 역 and えき also occur inside names (역삼), so they count only at the end of a word.
  [/(역|えき)(?![\u3041-\u3096\uac00-\ud7a3])/g, ' station '],
  [/\b(hauptbahnhof|hbf|hb|main (train |railway )?station)\b/g, ' central station '],
  [/\b[su][ -]?bahn(hof)?\b|^[su] (?=\w{4})/g, ' station '],
  [/str\b/g, 'strasse'],
];

/** Spellings and abbreviations, mapped to one form. */
export const SYNONYMS = mapWords<string>([
  ['st', 'saint sankt street'],
  ['ste', 'sainte'],
  ['av', 'avenue avenida avinguda ave avda'],
  ['rd', 'road'],
  ['bd', 'boulevard blvd'],
  ['square', 'sq'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['center', 'centre ctr'],
  ['central', 'centrale centraal'],
  ['plaza', 'placa pza'],
  ['harbor', 'harbour'],
  ['theater', 'theatre'],
]);

/** Articles and prepositions. One that ends the text is kept, because it can be a prefix. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords(`the of at in and de du des la le les l d del dell della delle dei degli di il da do
    dos das el los las y e et am an der im`),
);

export const IGNORED_WORDS: ReadonlySet<string> = new Set(
  splitWords('international intl internacional internazionale jr ktx'),
);

/** The words that a partly typed final word of a query is completed to. */
export const COMPLETION_WORDS = splitWords(`station street saint hauptbahnhof bahnhof airport avenue
  avenida aeropuerto aeroporto flughafen estacion estacao stazione stadium estadio stadion road
  boulevard centre centrale international metro subway`);

/** Words that follow a street's name, after `SYNONYMS` is applied. */
export const STREET_SUFFIXES: ReadonlySet<string> = new Set(
  splitWords(`st av rd bd lane ln drive dr way court ct terrace highway hwy strasse weg allee gasse
    路 街 로 길`),
);

/** Words that precede a street's name, after `SYNONYMS` is applied. */
export const STREET_PREFIXES: ReadonlySet<string> = new Set(
  splitWords(`av bd rue chemin impasse quai calle carrer carrera paseo camino via viale corso vicolo
    rua travessa alameda estrada`),
);

/** An exit, gate or platform after a place's name, each with its replacement. */
export const EXIT_REPLACEMENTS: [RegExp, string][] = [
  [/(駅|站|역)[^駅站역]{0,10}(口|改札|前|출구|앞)\s*$/, '$1'],
  [/[a-z]?\d+\s*(번\s*출구|[号號番]?出口|[号號]航站[楼樓])|[東西南北]口$/, ' '],
  [
    /\b(exit|gate|terminal|platform|sortie|salida|ausgang|gleis|uscita|saida) [a-z]?\d+[a-z]?\b/,
    ' ',
  ],
  [/\b((north|south|east|west|main) )?(exit|entrance)\s*$| t\d\s*$/, ' '],
];
