import { formList, phraseList, wordList } from './lists';

/** Each unit under the forms that it takes after a number. */
export const units = formList(`
  piece: piece pieces pc pcs pce unit units copy copies, pair: pair pairs, set: set sets,
  plate: plate plates, portion: portion portions, bottle: bottle bottles, cup: cup cups,
  jar: jar jars, tub: tub tubs, tube: tube tubes, bowl: bowl bowls, wrap: wrap wraps,
  loaf: loaf loaves, bar: bar bars, session: session sessions, pack: pack packs packet packets,
  tin: tin tins, sachet: sachet sachets, slice: slice slices, stick: stick sticks,
  bag: bag bags sack sacks, box: box boxes, carton: carton cartons ctn, crate: crate crates,
  keg: keg kegs gallon gallons, bundle: bundle bundles, roll: roll rolls, tray: tray trays,
  basket: basket baskets, bucket: bucket buckets, tuber: tuber tubers, bunch: bunch bunches, ream: ream reams,
  dozen: dozen dozens, mudu: mudu mudus, derica: derica, tier: tier tiers step steps,
  litre: l lt ltr ltrs litre litres liter liters, ml: ml mls, cl: cl,
  kg: kg kgs kilo kilos kilogram kilograms, gram: g gm gram grams grammes,
  yard: yd yds yard yards, inch: inch inches inchs, cm: cm, mm: mm, foot: ft foot feet,
  metre: m metre metres meter meters, gb: gb gig gigs, tb: tb, mah: mah, ah: ah, kva: kva,
  watt: w watt watts, volt: v volt volts, hp: hp, page: page pages, seater: seater seaters,
  minute: min mins minute minutes, hour: h hr hrs hour hours hourly, day: day days daily,
  night: night nights, week: wk wks week weeks weekly, month: month months monthly,
  year: yr yrs year years yearly, person: person persons people ppl guest guests pax
`);

/** "3 plates of" any item means three of it. Other units must be the item's own. */
export const plainCounters = wordList(`
  piece pair set plate portion bottle cup jar tub tube bowl wrap loaf bar session pack
`);

/** One of the `helpings` is only a part of what is sold in `bulkUnits`. */
export const helpings = wordList('cup plate portion wrap');
export const bulkUnits = wordList('kg litre bucket keg basket mudu');

/** A bag of something is its 10 kg size or larger, whether or not its name says so. */
export const containers = [
  { unit: 'bag', holds: 'kg', atLeast: 10 },
  { unit: 'keg', holds: 'litre', atLeast: 4 },
];

/** Words just before a number that make it a quantity. */
export const beforeQuantity = phraseList(`
  (i|we)( will| am| are| go| fit| can)? (take|taking|pick|picking|get|getting|carry),
  buy, buying, order, ordering, want, need, give me, make (it|am), up to, reach, x, say, quantity,
  (how much|price|cost|total)( is| be| are| will| would)?( it| be)?( for| of)?( like)?,
  (need|want|have) like
`);

/** Words just before a number that make it anything but a quantity. */
export const beforeLabel = wordList(
  'size sizes uk eu age aged ages number shade model iphone series spf volume',
);

export const letterSizes = [
  'xs',
  's',
  'm',
  'l',
  'xl',
  'xl2',
  'xl3',
  'xl4',
  'xl5',
];

export const packs = wordList(
  'pack box set platter tray carton crate bundle bag kit hamper dozen',
);

export const modelLetters = wordList('x se e');

export const beforeUnit = phraseList(
  '(#|per|each|many|the)$, (?<!(with|have|include) )an?$',
);
