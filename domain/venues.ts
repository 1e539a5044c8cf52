import type { Language } from './vocabulary';

type Region =
  'north' | 'kanto' | 'southKanto' | 'chubu' | 'kinki' | 'chugoku' | 'shikoku' | 'kyushu';

export const TRACK_LENGTHS = [250, 333, 335, 400, 500] as const;
type TrackLength = (typeof TRACK_LENGTHS)[number];

export interface Venue {
  /** The official venue code. */
  id: string;
  name: string;
  kana: string;
  romaji: string;
  region: Region;
  trackLengthM: TrackLength;
  nightCapable: boolean;
  aliases: readonly string[];
}

type VenueRow = [
  id: string,
  name: string,
  kana: string,
  romaji: string,
  region: Region,
  trackLengthM: TrackLength,
  nightCapable: boolean,
  ...aliases: string[],
];

const ROWS: VenueRow[] = [
  ['11', '函館', 'はこだて', 'Hakodate', 'north', 400, true],
  ['12', '青森', 'あおもり', 'Aomori', 'north', 400, true],
  ['13', 'いわき平', 'いわきたいら', 'Iwaki-Taira', 'north', 400, true, '平'],
  ['21', '弥彦', 'やひこ', 'Yahiko', 'kanto', 400, true],
  ['22', '前橋', 'まえばし', 'Maebashi', 'kanto', 335, true],
  ['23', '取手', 'とりで', 'Toride', 'kanto', 400, false],
  ['24', '宇都宮', 'うつのみや', 'Utsunomiya', 'kanto', 500, true],
  ['25', '大宮', 'おおみや', 'Omiya', 'kanto', 500, false],
  ['26', '西武園', 'せいぶえん', 'Seibuen', 'kanto', 400, true],
  ['27', '京王閣', 'けいおうかく', 'Keiokaku', 'kanto', 400, true],
  ['28', '立川', 'たちかわ', 'Tachikawa', 'kanto', 400, false],
  ['31', '松戸', 'まつど', 'Matsudo', 'southKanto', 333, true],
  [
    '32',
    '千葉',
    'ちば',
    'Chiba',
    'southKanto',
    250,
    true,
    '千葉JPFドーム',
    'JPFドーム',
    'TIPSTAR DOME CHIBA',
    'PIST6',
  ],
  ['34', '川崎', 'かわさき', 'Kawasaki', 'southKanto', 400, true],
  ['35', '平塚', 'ひらつか', 'Hiratsuka', 'southKanto', 400, true],
  ['36', '小田原', 'おだわら', 'Odawara', 'southKanto', 333, false],
  ['37', '伊東', 'いとう', 'Ito', 'southKanto', 333, true, '伊東温泉'],
  ['38', '静岡', 'しずおか', 'Shizuoka', 'southKanto', 400, true],
  ['42', '名古屋', 'なごや', 'Nagoya', 'chubu', 400, true],
  ['43', '岐阜', 'ぎふ', 'Gifu', 'chubu', 400, true],
  ['44', '大垣', 'おおがき', 'Ogaki', 'chubu', 400, true],
  ['45', '豊橋', 'とよはし', 'Toyohashi', 'chubu', 400, true],
  ['46', '富山', 'とやま', 'Toyama', 'chubu', 333, false],
  ['47', '松阪', 'まつさか', 'Matsusaka', 'chubu', 400, true],
  ['48', '四日市', 'よっかいち', 'Yokkaichi', 'chubu', 400, true],
  ['51', '福井', 'ふくい', 'Fukui', 'kinki', 400, false],
  ['53', '奈良', 'なら', 'Nara', 'kinki', 333, true],
  ['54', '向日町', 'むこうまち', 'Mukomachi', 'kinki', 400, true, '京都向日町'],
  ['55', '和歌山', 'わかやま', 'Wakayama', 'kinki', 400, false],
  ['56', '岸和田', 'きしわだ', 'Kishiwada', 'kinki', 400, true],
  ['61', '玉野', 'たまの', 'Tamano', 'chugoku', 400, true],
  ['62', '広島', 'ひろしま', 'Hiroshima', 'chugoku', 400, true],
  ['63', '防府', 'ほうふ', 'Hofu', 'chugoku', 333, false],
  ['71', '高松', 'たかまつ', 'Takamatsu', 'shikoku', 400, true],
  ['73', '小松島', 'こまつしま', 'Komatsushima', 'shikoku', 400, true],
  ['74', '高知', 'こうち', 'Kochi', 'shikoku', 500, true],
  ['75', '松山', 'まつやま', 'Matsuyama', 'shikoku', 400, true],
  ['81', '小倉', 'こくら', 'Kokura', 'kyushu', 400, true],
  ['83', '久留米', 'くるめ', 'Kurume', 'kyushu', 400, true],
  ['84', '武雄', 'たけお', 'Takeo', 'kyushu', 400, true],
  ['85', '佐世保', 'させぼ', 'Sasebo', 'kyushu', 400, true],
  ['86', '別府', 'べっぷ', 'Beppu', 'kyushu', 400, true],
  ['87', '熊本', 'くまもと', 'Kumamoto', 'kyushu', 400, true],
];

export const VENUES: readonly Venue[] = ROWS.map(
  ([id, name, kana, romaji, region, trackLengthM, nightCapable, ...aliases]) => ({
    id,
    name,
    kana,
    romaji,
    region,
    trackLengthM,
    nightCapable,
    aliases,
  }),
);

export const VENUE_BY_ID: Readonly<Record<string, Venue>> = Object.fromEntries(
  VENUES.map((venue) => [venue.id, venue]),
);

export const venueName = (id: string, language: Language): string =>
  language === 'ja' ? VENUE_BY_ID[id].name : VENUE_BY_ID[id].romaji;
