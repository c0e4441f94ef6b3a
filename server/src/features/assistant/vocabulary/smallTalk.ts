import { phraseList, wordList } from './lists';

const people = `(sons?|daughters?|wife|husband|hubby|mum|mom|mummy|mother|dad|daddy|father|parents|
  sisters?|brothers?|friends?|baby|child|children|kids?|pikin|niece|nephew|cousin|aunt|aunty|uncle|
  boss|babe|girlfriend|boyfriend|fiancee?|family|colleagues?|neighbour|staff|team|girl|boy|
  bridesmaids|grandma|in law|clients?|customers|students|twins|guy|madam|oga|self)`;
const occasions = `(wedding|birthday|party|event|anniversary|graduation|convocation|naming|ceremony|
  burial|introduction|engagement|owambe|outing|trip|dinner|lunch|breakfast|meeting|church|mosque|
  school|office|shop|business|company|startup|brand|cooperative|house|home|room|kitchen|parlour|
  apartment|flat|salon|farm|restaurant|programme|conference|gift|souvenirs?)`;
const praise =
  '(nice|fine|beautiful|lovely|cute|pretty|gorgeous|amazing|cool|great|sweet|yummy)';
const media =
  '(instagram|facebook|whatsapp|tiktok|twitter|status|page|story|post|advert|ad|site|online)';

const background = `(${people}|${occasions}|am|is|are|be|dey|don|have|has|just|a|an|the|my|our|his|her|to|for|in|into|on|
  of|and|new|small|getting|get|married|marry|engaged|planning|plan|organising|hosting|having|attending|starting|start|opening|
  open|launching|moving|moved|travelling|relocating|turning|turns|celebrating|expecting|preparing|resuming|graduating|
  run|own|want|coming|up|soon|next|this|year|first|time|here|student|bride|groom|gave|birth|born|#|january|february|
  march|april|may|june|july|august|september|october|november|december)`;

export const courtesies = {
  greeting: phraseList(`
    hello( there)?, good (morning|afternoon|evening|day|pm|am)( to you)?, ^(morning|afternoon|evening),
    greetings, how far( na)?, how (are )?you( doing| dey)?( today)?$, how (body|market|now|na),
    how (is|was) (business|work|market|your (day|night)|the family), well ?done, weldone, what is up, wassup, sup,
    (i )?(trust|hope) (you are|you dey|all is)( doing)? (fine|well|good|ok|great), i greet( you)?,
    happy (new (month|week|year)|sunday|weekend), compliments( of the season)?,
    (is )?(anyone|anybody) (there|here|online|home), are you (there|online), you dey there,
    e ?ka+ro, e ?ka+san, e ?ka+le, e ?ku (irole|ise), bawo( ni)?, kedu, ndewo, sannu( da aiki)?, ina (kwana|wini),
    barka da (safiya|rana|yamma), (as+alamu?|salam|salamu) ?(alaikum|alaykum|aleikum)?,
    (i )?hope (this( message)? (finds|meets) you well|you are having a [a-z]+ day|your day is going well|you slept well|business is (moving|good|fine)),
    (hope|trust) (you|work|market|business|family) (is|dey|are)( going| moving)?( fine| well| good| move| ok)?$, how (is it|things|work|family)( going)?$,
    my name is [a-z]+, ututu oma, nno, e nle( o)?, pele, barka, yaya (dai|kasuwa), good (people|one), long time
  `),
  thanks: phraseList(`
    (thanks?|thank you)( so much| very much| a lot)?, (i )?appreciate( it)?, god bless( you)?,
    e ?se( gan)?$, o ?se$, e ?seun, daalu, imela, na ?gode, bye, good night
  `),
  agreement: phraseList(`
    ^ok, noted, no (problem|wahala), i see$, got it, ^(yes|yeah|no|wow|ah|ehen|hmm|lol|oya)( o)?$,
    ^(that is |very |so )?(${praise}|good|perfect)( one)?$, sounds good,
    i (will|go) (get back( to you)?|think about it|let you know)
  `),
};

/** Background that changes nothing about the question. */
export const asides = phraseList(`
  (it is |na )?(for|as) (my|our|an?|his|her)( little| small| new| younger| elder| # years? old)?
    (${people}s?( ${occasions})?|${occasions}( ${occasions})?), for (me|us|myself|lunch|dinner|breakfast),
  (that |wey )?(i|we)( just)? (saw|see|found|came across)(?= .*${media}),
  (that |wey )?you (posted|post|advertised), (on|from|for|in) (your |the )?${media}( ${media})?,
  your ${media}( ${media})?, online$, i (got|get) your (link|contact|number)( from (my|a) ${people})?,
  (my|a) ${people} (referred me( to you)?|told me about you|recommended you|sent me( your link)?),
  my (${people}s? )?${occasions} is (coming( up)?|near|soon), my ${people} (wants|needs|likes|loves),
  i( really| just| so much)? (like|love)(?! to), (is|are|looks?)( so| very| really| too)+ ${praise},
  looks? ${praise}, (?<!^(is|are) .*)(is|are|too|dey) ${praise}, (?<=(this|that|your) )${praise}, fine (o|die|well well),
  (i (want|would like|just want|wanted|need) to|can i|may i|let me|make i) (ask|know|confirm|find out|enquire|check)( if| whether)?,
  (can|could) you (tell me|confirm|check)( if)?, i (was|am) (wondering|asking)( if)?, quick question,
  sorry( to (disturb|bother)( you)?)?, excuse me, no vex, i beg, don allah, i am new here, i mean, i meant,
  i (am|dey) (hungry|craving), at the moment, by the way, one more thing, (for|in) (your|you) (shop|store|side|hand),
  (what|how) (about|of), what if,
  ^(i|we|my|our)( ${background})+$, (for|as) ${occasions}$, for (christmas|sallah|easter|valentine|personal use|home use),
  to (give|gift|surprise) my ${people}, (with|for) you$, if (you do not mind|i may ask), (i am|i be|na) (a |your )?(new |first time )?customer,
  the one (on|in|for) your ${media}, (that|wey) (i|we) (saw|see), (i|we)( just)? (saw|see)(?= .), a (bit|little)(?= more),
  your (work|things|stuffs?|products|items|page) (is|are|look|dey)( so| very| really)? ${praise}, ${praise} (work|job|page|store|shop), these days, for there
`);

/** Words that carry no meaning of their own in a question about an item. */
export const fillers = wordList(`
  a an the this that these those it its them they one ones am e i we you your me us our my
  is are be do does did has have get got will would can could go fit dey don na shey abi se
  of for in on at to with and or plus also too then so but if as by from about wey which what
  please o sha sef nko ni ne ka bu yin yi naa ke kwa kwanu fa ba ehn eh ah wow oya joor jare
  ma sir madam oga boss dear sis bro bros aunty mummy chief chairman mam maam hun seller guys
  still just only even really actually exactly currently presently again any some each per all
  there here like kind type brand size colour flavour item product service version model
  send drop share tell show know see check make want need buy buying take taking pick picking
  getting ordering come comes x up reach single hope sure yes well normal
  yen nke ahu din wannan package style range variant option stuff thing
  mama papa mr mrs miss uncle aunt alhaji alhaja hajia mallam nne nna bae love darling fam guy sister brother vendor
  either other another same such maybe perhaps readily being been let
`);

/** Stands for the item being talked about. */
export const pronouns = wordList('it its am e them they');
export const pointers = wordList('this these');
export const definites = wordList('the this that these those your');
export const joiners = wordList('and plus with or vs');

/** Words of a name that tell nothing about the item. */
export const nameLinks = wordList(
  'a an the and with for of in on per to by or',
);

const auxiliary = '(can|could|do|does|did|will|would|is|are|shey|hope|should)';

/** Where a new question starts although no punctuation says so. */
export const clauseStarts = phraseList(`
  (?<!what )(and|but|also|then|plus)( also| please)? (${auxiliary}|how|what|when|where|which|any|if|i|we|you|e),
  (and|plus|with|including)( the)? (delivery|shipping|waybill), and (the|your),
  (?<=(how much .+|price.*|available|in stock|still dey) )((can|do|will) you|you dey|you fit)
    (deliver|ship|send|waybill|reduce|accept|allow),
  (?<=(how much .+|price .+|available) )(can i|i fit|(when|where|how) (will|can)( i)?|how soon|any discount)
`);

/** A fragment that says which thing the question before it meant. */
export const afterthoughts = phraseList(
  '^the .* (one|ones|type|kind)$, ^i mean, ^not, ^(for|with|without|in)',
);

export const questionStarts = phraseList(`
  ^((and|but|so|please|also|ok) )*(${auxiliary}|what|which|na|e|i fit|has)(?! (about|of|if))(?= .), (get|has|have|fit)(?= .)
`);

/** Asking to have a service done names no other thing. */
export const serviceVerbs = wordList(`
  write prepare create handle process build develop draft arrange organise run design done
  help someone setup booking book job work
`);
