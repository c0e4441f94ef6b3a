import { phraseList, wordList } from './lists';

/**
 * The everyday words that a quoted sentence may hold, beside the names of goods
 * and units. Words of time, travel, money, favour and obligation are left out.
 */
export const plainWords = wordList(`
  a an the this these that which and or but nor both also too only no not cannot either without with of in on at by from for
  per plus as into up over under above below between around across against along through via inside outside
  all each every any other own your is are be has have does do can very fully well more most about like such one once twice
  academic access account accurate action active add added adjust advanced advertise advice age agreement air alarm
  album analysis angle animal annual answer application apply area arm arrange art article artificial artist assembly
  attach attend audience author average avoid back background balance band bank bar base bear beautiful begin best big
  bind biology bite blank block blow board bottom bound brand break bring broken build built business button calculate
  call campaign candidate capacity capital care cell center central chain channel chapter character charge
  check chemical child choice church circle circuit clean clear clock close code colour combine commercial common
  community company compatible complete comprehensive compute concept condition conference connect consist consumption
  construction contact contain content continuous contract control convert core corner correct country create creation
  cross culture cure custom cut cycle damage data database date deep degree depth design detail detect develop device
  different difficult dinner direct director disc document domain double draw drive duty earth easily east easy eat
  edge edit editor education effect electronic emergency employee empty enough entry environment equipment especially
  essential exact examine excellent except exclude exercise experience expert explain extension external extract eye
  face facility faith farm fashion feature feedback feel female field fill film financial fine finger fire fit flavour
  float floor flow foreign form formal french fried friendly front fry fun function gain garden general good
  government graduate grant graphic great grind ground group grow grown growth guide hall hand handle hang hardware
  harm harmless head health healthy heart heat held help hidden high highly history hold hole home horse hospital hot
  hotel ice idea ideal identity image impact improve include income individual industry inner input insert instruction
  insurance interface internal introduction invisible item job joint keep kept key kill kind king label labor labour
  language last law layout lead leaf lecture led left leg legal length letter level library life lifetime lift line
  link list live load loan local lock log look loop loose low machine made main maintain major make male manage map
  mark market match material maths maximum measure mechanic media medical meet memory method middle million minimal
  minimum minor mix mode model modern mostly motion mouth move movie multiple music name neck need net network new
  nice noise normal north note number office official old older open operate option outer output owner package page pain
  parent park part party patch patient perfect perfectly performance permanent person phrase physical pint pipe place
  plain plan play pleasant plot plus pocket poem point policy pop popular port position post pound power practice
  prefer prepare present preserve press pressure pretty prevent primary print private problem procedure process
  processor produce product professional program programme project proof proper properly proposal protect provide
  public publish pull purpose push quality question quiet race radio rain raise range rare react read readable reader
  recommend record recover reduce reference reflect region register regular regularly reliable religious remove repeat
  report require research resolution restore result review rewrite right rise risk river room root rough row rule run
  safety sample scale scan scene school science scientific score scratch script search secondary section secure select
  self seminar senior sensitive sentence separate series serve server service several shape share shelf shell shoot
  side sign signal simple sit site size skill sleep slight slightly slip slow smile social software sold solution
  sorted sound source south southern space spare speak specific speed spell spirit split spoken spot spring stable
  staff stage start state statement stay step stick stone stop storage store strategy stream strength strictly string
  structure student study style subject substitute suitable summary summer sun supply support surface switch
  system tape target task taste taught tax team technical technique technology teeth temperature temporary term text
  theory thoroughly tie tight title tooth top topic total touch trace track traditional translate travel treated
  treatment tree tune turn tying type typical uniform unique universal unlimited unsuitable update upper use user
  valid variety various vary version video view visible visit voice volume walk wall waste wear weather weekly weight
  west western whole wide wild wind winter wire word work worker world worn write writer written young
`);

/** Sellers' own everyday words. They are never plain, although some also name a thing. */
export const marketWords = wordList(`
  dey don na e wey o sha abi shey oga madam wahala comot awuf gyara fisi nego dm fee fees fare gift gifts gifted
  posted land lands landed landing bus truck trucks trucked bike keke okada carriage season deadline priority
  present concession concessions reversal winner winners swap swaps speedy favoured
`);

/** The only settings in which other everyday words describe an item. */
export const plainPhrases = phraseList(`
  (#|x*[sml][2-5]?|# [a-z]+|one) to (#|x*[sml][2-5]?|one), (up|apply|easy|safe|made|gentle|true|resistant|fitted|head) to, ready (to|made|tied),
  to (use|wear|keep|clean|fit|match|protect|prevent|hold|remove|soften|carry), ^(it|our|gives), (use|wear|pair|wash|keep|store|apply) it,
  you( will| must| can| only)? (need( to)?|bring|provide|supply|send|choose|learn|keep)( send| submit)?, you must, ^you (get|receive),
  we( only| also| do not)? (use|provide|supply|need|teach|come with|bring (our|all|the)),
  comes? (with|in|as), available in, (?<=(sizes?|colours?|flavours?|lengths?) .*)available,
  takes?(?=.* (minutes|mins|hours?|hrs?|up to|batteries)), (?<=.)free, free (size|range|of|from),
  (?<=(use|apply|wear) .*)(morning|evening|before|after), (before|after) (use|opening|washing|bath|bed|meals?), afterwards$,
  (fast|quick) (charg|dry|absorb|act)[a-z]*, extra (large|long|virgin|strong|soft|thick|wide), off (white|shoulder|road|grid|with),
  (caught|shut|switch|switches|turns|auto|cut|peel|soak|rinse|wash|wipe) off, carry (bag|strap|case|handle), (hand|already|well|freshly) picked,
  (picked|collected) (daily|fresh), (use|eat|drink|consume) within, # seconds, (tax|vat|annual) returns, thread count, utility bill, see through, (?<=fresh every )morning,
  first time, ^will not, may contain, (absorbs|dries|charges) (fast|quickly), (in|at|from) our, (?<=(covers?|includes?|excludes?) .*)fees?, fees?(?=( is| are)?( not)? (included|separate|excluded)),
  gift (box|bag|wrapped), (perfect|ideal|great) gift
`);

/** Qualities that only an item can have. */
export const traits = wordList(`
  approved auto automatic baked body bright cold cooked crisp crunchy dark digital display dry durable electric finish
  firm flat flexible format fresh gentle glossy halal handmade hard hardcover heavy layer light lightweight magnetic
  manual matte mild natural organic original paperback pattern pure raw roasted round safe skin slim smoked smooth
  soft solid sour spicy square straight stretchy strong tested thick thin vegan vegetarian warm wireless
`);

/** Says what an item is or does, in a sentence that names no colour, size or the like. */
export const describing = phraseList(`
  ^(you|we|about|up to|for|not?|non|all|each|made|built|designed|good|best|ideal|perfect|suitable|available|per|sold|gives|bring|maximum|#|one),
  includes?, included, contains?, covers?, with, comes? in, has, fits, holds, works, uses, needs, provided, required, can be, easy to,
  [a-z]*(proof|resistant|able), free$, only$, ^(?!.* for )[a-z]+(ed|ven)
`);

/** A count, a denial or a list. These only hint at a description. */
export const describingHints = phraseList(
  '# [a-z]+, no[nt]?, ^(?!.* for ).* (and|or)',
);
