import { normalizeText } from '../normalizeText';
import { parseName } from '../parseName';

const parseText = (text) => parseName(normalizeText(text), new Map([['東', '东']]));

test.each([
  ['case and accents', 'CHÂTELET', 'chatelet'],
  ['character width', 'Ｔｏｋｙｏ', 'tokyo'],
  ['kana type and width', 'ｼﾌﾞﾔ', 'しぶや'],
  ['decomposed Hangul', '강남'.normalize('NFD'), '강남'],
  ['apostrophes', 'King’s Cross', 'kings cross'],
  ['elision', "Gare de l'Est", 'gare est'],
  ['abbreviations', 'St-Lazare', 'Saint Lazare'],
  ['German street suffixes', 'Friedrichstr.', 'Friedrichstraße'],
  ['Han variants', '東京', '东京'],
  ['a syllable still being composed', '강ㄴ', '강'],
])('ignores %s', (_, text, equivalentText) => {
  expect(parseText(text)).toEqual(parseText(equivalentText));
});

test.each([
  ['渋谷駅', ['渋', '谷'], 'station'],
  ['北京南站', ['北', '京', '南'], 'station'],
  ['역삼역', ['역', '삼'], 'station'],
  ['Köln Hbf', ['koln', 'central'], 'station'],
  ['Aéroport d’Orly', ['orly'], 'airport'],
  ['인천국제공항', ['인', '천'], 'airport'],
  ['Estadio Azteca', ['azteca'], 'stadium'],
  ['Big Ben', ['big', 'ben'], null],
])('separates the generic word of %s', (text, tokens, category) => {
  expect(parseText(text)).toEqual({ tokens, category });
});

test('keeps a final stop word, which can be a prefix', () => {
  expect(parseText('de').tokens).toEqual(['de']);
});
