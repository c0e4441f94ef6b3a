import { phraseList, wordList } from './lists';

/**
 * The everyday words that a quoted sentence may hold, beside the names of goods
 * and units. Words of time, travel, money, favour and obligation are left out.
 */
export const plainWords = wordList(`
  a an the this these that which and or but nor both also too only no not non without with of in on at by from for
  per plus as into up over under above below between around across against along through via inside outside
  all each every any other own your is are be has have does do can very fully well more most about like such one once twice
  academic access account accurate action active add added adjust advanced advertise advice age agreement air alarm
  album analysis angle animal annual answer application apply area arm arrange art article artificial assembly attach
  attend audience author average back background balance band bank bar base beautiful begin best big bind biology bite
  blank block blow board bottom brand break bring broken build built business button calculate call campaign capacity
  capital care cell chain channel chapter character charge check chemical child choice church circle clean clear clock
  close code colour combine company compatible complete compute concept condition conference connect consist contact
  contain content contract control convert core corner country cover create cross cure cut cycle damage data database
  date deep degree depth design detail detect develop device different dinner direct director disc document domain
  double draw drink drive duty earth easily east easy eat edge edit edition effect electronic empty enough entry
  equipment essential exclude exercise extension external extract eye face farm fashion feature feedback feel female field file
  fill film financial fine finger fire fit fix flavour float floor flow foreign form formal french fried friendly
  fries front function gain game garden general good grade graphic great grind ground group grow grown growth guide
  hair hall hand handle hang head health healthy heart heat help hidden high history hold hole home horse hospital hot
  hotel house ice ideal image improve include income individual inner input insert install insurance internal
  interview introduction item job joint keep key kill kind king label lady language last law layout lead leaf learn lecture
  left leg legal length letter level life lifetime lift line link list live load local lock look loop loose low
  machine made main maintain make male manage map mark market match material maximum measure media medical meet memory
  method middle million minimum mix mode model modern motion mouth move movie multiple music name nature neck need net
  network new noise normal north note novel number office official old older open operate option outer output package
  page pain paper parent park part party patch perfect permanent personal physical pipe place plain plan plate play
  plus pocket poem point policy pop port post pound power practice prepare present preserve press pressure prevent
  primary print private process produce product professional programme project proof proper protect provide public
  pull push quality question quiet race radio rain raise range read reader real record reduce register regular remove
  repeat report require research resolution rest restore result review rewrite right rise river room root rough row
  rule run safety sample scale scan school science scratch search secondary section secure self senior sensitive
  separate series serve server service shape share sheet shelf shell shoot side sign signal simple sit site size skill
  sleep slip slow smile social software sold sound source south southern space spare speak speed spirit split spot
  spring stable staff stage stamp start state statement stay steady step stick stone stop storage store strength
  string structure student study style subject sugar suit suitable summary sun supply support surface switch system
  tape target taste tax team technique technology teeth temperature test text tie tight title tooth top topic total
  touch track traditional travel treated treatment tree tune turn tying type uniform unique universal unlimited
  unsuitable update upper use user valid variety version video view visit voice volume wall wear weather weight west
  western whole wide wild wind window wire word work world worn write written
`);

/** The only settings in which other everyday words describe an item. */
export const plainPhrases = phraseList(`
  (#|x*[sml][2-5]?|# [a-z]+|one) to (#|x*[sml][2-5]?|one), (up|easy|safe|made|gentle|true|resistant|fitted|head) to, ready (to|made|tied),
  to (use|wear|keep|clean|fit|match|protect|prevent|hold|remove|soften|carry), ^(it|our|gives), (use|wear|pair|wash|keep|store|apply) it,
  you( will| must| can| only)? (need( to)?|bring|provide|supply|send|choose|learn|keep)( send| submit)?, you must, ^you (get|receive),
  we( only| also| do not)? (use|provide|supply|need|teach|come with|bring (our|all|the)),
  comes? (with|in|as), ^available in, takes?(?=( [a-z]+)?( about| up to)? (#|one|an?) ), (?<=.)free, free (size|range|of|from),
  (?<=(use|apply|wear) .*)(morning|evening|before|after), (before|after) (use|opening|washing|bath|bed|meals?), afterwards$,
  (fast|quick) (charg|dry|absorb|act)[a-z]*, extra (large|long|virgin|strong|soft|thick|wide), off (white|shoulder|road|grid|with),
  (caught|shut|switch|switches|turns|auto|cut|peel|soak|rinse|wash|wipe) off, carry (bag|strap|case|handle), (hand|already|well|freshly) picked,
  (picked|collected) (daily|fresh), (use|eat|drink|consume) within, # seconds, (tax|vat|annual) returns, thread count
`);

/** Qualities that only an item can have. */
export const traits = wordList(`
  auto automatic body bright cold crisp crunchy digital display dry electric finish firm flat flexible format fresh
  glossy handmade hard hardcover heavy layer light lightweight magnetic manual matte natural organic original
  paperback pattern pure raw round safe skin slim smooth soft solid spicy square straight stretchy strong thick thin
  warm wireless
`);

/** Says what an item is or does, in a sentence that names no colour, size or the like. */
export const describing = phraseList(`
  ^(you|we|about|up to|for|all|each|made|built|good|best|ideal|perfect|safe|suitable|available|per|sold|use|apply|keeps?|bring|one),
  # [a-z]+, no[nt]?, includes?, included, contains?, covers?, with, has, fits, holds, works, uses, needs, provided, required,
  [a-z]*(proof|resistant|able), free$, only$, ^(?!.* for )([a-z]+ed|.* (and|or))
`);
