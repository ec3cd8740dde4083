import type { LanguageCode } from '../../src/domain/language';

export interface SampleText {
  regionCode: string;
  title: string;
  label: string;
  landmark: string;
  note: string;
  placeName: string;
  address: string;
  instructions: [string, string];
}

/** Model-labelled text for one card in each language. */
export const SAMPLE_TEXTS: Record<LanguageCode, SampleText> = {
  en: {
    regionCode: 'US',
    title: 'Central Station, Gate B',
    label: 'Meet here',
    landmark: 'Under the big green sign',
    note: 'Second floor, outside the ticket gates. If it rains, wait just inside by the wall map.',
    placeName: 'Central Station',
    address: '1 Station Road',
    instructions: ['Go through Gate B and follow the yellow line.', 'Cross at the bakery.'],
  },
  ja: {
    regionCode: 'JP',
    title: '東京駅 丸の内中央口',
    label: 'ここで集合',
    landmark: '緑の案内板の下',
    note: '改札を出てすぐの場所です。雨の場合は、構内図の前でお待ちください。',
    placeName: '東京駅',
    address: '東京都千代田区丸の内1丁目',
    instructions: ['改札を出て、黄色い線に沿って進みます。', 'パン屋の角で横断歩道を渡ります。'],
  },
  'zh-Hans': {
    regionCode: 'CN',
    title: '上海虹桥站 B 检票口',
    label: '在这里见',
    landmark: '绿色指示牌下方',
    note: '在二楼检票口外。如果下雨，请在站内地图旁等候。',
    placeName: '上海虹桥站',
    address: '上海市闵行区',
    instructions: ['从 B 检票口出站，沿黄线直行。', '在面包店路口过马路。'],
  },
  'zh-Hant': {
    regionCode: 'TW',
    title: '台北車站 B 閘門',
    label: '在這裡見',
    landmark: '綠色指示牌下方',
    note: '在二樓閘門外。如果下雨，請在站內地圖旁等候。',
    placeName: '台北車站',
    address: '台北市中正區',
    instructions: ['從 B 閘門出站，沿黃線直走。', '在麵包店路口過馬路。'],
  },
  ko: {
    regionCode: 'KR',
    title: '서울역 B 개찰구',
    label: '여기서 만나요',
    landmark: '초록색 안내판 아래',
    note: '2층 개찰구 밖입니다. 비가 오면 안쪽 안내 지도 앞에서 기다려 주세요.',
    placeName: '서울역',
    address: '서울특별시 용산구',
    instructions: ['B 개찰구를 나와 노란 선을 따라가세요.', '빵집 앞에서 길을 건너세요.'],
  },
  es: {
    regionCode: 'ES',
    title: 'Estación de Atocha, acceso B',
    label: 'Quedamos aquí',
    landmark: 'Debajo del cartel verde',
    note: 'Segunda planta, antes de los tornos. Si llueve, espera dentro, junto al plano.',
    placeName: 'Estación de Atocha',
    address: 'Madrid, España',
    instructions: ['Sal por el acceso B y sigue la línea amarilla.', 'Cruza en la panadería.'],
  },
  fr: {
    regionCode: 'FR',
    title: 'Gare de Lyon, accès B',
    label: 'Rendez-vous ici',
    landmark: 'Sous le grand panneau vert',
    note: 'Au premier étage, devant les portiques. S’il pleut, attends à côté du plan.',
    placeName: 'Gare de Lyon',
    address: 'Paris, Île-de-France',
    instructions: ['Passe les portiques et suis la ligne jaune.', 'Traverse à la boulangerie.'],
  },
  de: {
    regionCode: 'DE',
    title: 'München Hauptbahnhof, Ausgang B',
    label: 'Treffpunkt',
    landmark: 'Unter dem großen grünen Schild',
    note: 'Im Obergeschoss, vor den Sperren. Bei Regen bitte drinnen am Übersichtsplan warten.',
    placeName: 'München Hauptbahnhof',
    address: 'München, Bayern',
    instructions: ['Am Fahrkartenautomaten der gelben Linie folgen.', 'An der Bäckerei abbiegen.'],
  },
  it: {
    regionCode: 'IT',
    title: 'Milano Centrale, varco B',
    label: 'Ci vediamo qui',
    landmark: 'Sotto il cartello verde',
    note: 'Al primo piano, prima dei tornelli. Se piove, aspetta all’interno vicino alla mappa.',
    placeName: 'Milano Centrale',
    address: 'Milano, Lombardia',
    instructions: ['Supera il varco B e segui la linea gialla.', 'Attraversa al panificio.'],
  },
  'pt-BR': {
    regionCode: 'BR',
    title: 'Estação da Luz, saída B',
    label: 'Encontro aqui',
    landmark: 'Embaixo da placa verde',
    note: 'No segundo andar, antes das catracas. Se chover, espere lá dentro, ao lado do mapa.',
    placeName: 'Estação da Luz',
    address: 'São Paulo, Brasil',
    instructions: ['Passe pelas catracas e siga a linha amarela.', 'Atravesse na padaria.'],
  },
};
