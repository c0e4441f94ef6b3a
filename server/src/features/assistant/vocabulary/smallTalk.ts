import { phraseList } from './lists';

export const people = `(sons?|daughters?|wife|husband|hubby|mum|mom|mummy|mother|dad|daddy|father|parents|
  sisters?|brothers?|friends?|baby|child|children|kids?|pikin|niece|nephew|cousin|aunt|aunty|uncle|
  boss|babe|girlfriend|boyfriend|fiancee?|family|colleagues?|neighbour|staff|team|girl|boy|
  pupils|workers|employees|guests|members|groomsmen|partner|spouse|roommate|bestie|pastor|teacher|
  man|woman|lady|toddler|newborn|grandpa|grandson|granddaughter|godson|siblings|visitors|people|
  bridesmaids|grandma|in law|clients?|customers|students|twins|guy|madam|oga|self)`;
const occasions = `(wedding|birthday|party|event|anniversary|graduation|convocation|naming|ceremony|
  burial|introduction|engagement|owambe|outing|trip|dinner|lunch|breakfast|meeting|church|mosque|
  school|office|shop|business|company|startup|brand|cooperative|house|home|room|kitchen|parlour|
  apartment|flat|salon|farm|restaurant|programme|conference|interview|exams?|project|hostel|bedroom|
  seminar|retreat|picnic|reunion|date|holiday|vacation|boutique|store|
  site|branch|building|compound|estate|hotel|clinic|class|department|association|club|group|gift|souvenirs?)`;
const praise =
  '(nice|fine|beautiful|lovely|cute|pretty|gorgeous|amazing|cool|great|sweet|yummy)';
const media =
  '(instagram|facebook|whatsapp|tiktok|twitter|status|page|story|post|advert|ad|site|online)';

export const courtesies = {
  greeting: phraseList(`
    hello( there)?, good (morning|afternoon|evening|day|pm|am)( to you)?, ^(morning|afternoon|evening)(?=$| (ma|sir|please|how|do|is)),
    ^(hello|good (morning|afternoon|evening|day)) [a-z]+$,
    greetings, how far( na)?, how (are )?you( doing| dey)?( today)?$, how (body|market|now|na),
    how (is|was) (business|work|market|your (day|night)|the family), well ?done, weldone, what is up, wassup, sup,
    i greet( you)?,
    happy (new (month|week|year)|[a-z]+day|weekend|easter|sallah), compliments( of the season)?,
    (is )?(anyone|anybody) (there|here|online|home), are you (there|online), you dey there,
    e ?ka+ro, e ?ka+san, e ?ka+le, e ?ku (irole|ise), bawo( ni)?, kedu, ndewo, sannu( da aiki)?, ina (kwana|wini),
    barka da (safiya|rana|yamma), (as+alamu?|salam|salamu) ?(alaikum|alaykum|aleikum)?,
    (i )?(hope|trust) (this( message)? (finds|meets) you|you (are|dey|had|slept)|all is|(your |the )?(day|night|week|weekend|work|market|business|family))(
      (a|an|is|are|was|dey|went|going|doing|having|keeping|moving|move|well|fine|good|great|nice|lovely|ok|kampe|day|night|week|weekend))*,
    how (is it|things|work|family)( going)?$,
    (my name is|(this is|i am) (mr|mrs|miss|dr|alhaji|alhaja|chief|pastor)) [a-z]+( from [a-z]+)?, ututu oma, nno, e nle( o)?, pele, barka, yaya (dai|kasuwa), good (people|one), long time
  `),
  thanks: phraseList(`
    (thanks?|thank you)( so much| very much| a lot| in advance)?( for (the|your) (quick |fast )?(reply|response|time|help|information))?, (i )?appreciate( it)?, god bless( you)?,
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
  (?<=(to|want|you|dey|fit) )(print|bake|produce|cook), ^pack(?= #), (to )?fix(?= .*(nails|lashes|weavon|hair)$),
  (it is |na )?(for|as) (my|our|an?|his|her)( little| small| new| younger| elder| # years? old)?
    (${people}s?( ${occasions})?|${occasions}( ${occasions})?), for (me|us|myself|lunch|dinner|breakfast),
  (that |wey )?(i|we)( just)? (saw|see|found|came across)(?= .*${media}),
  (that |wey )?you( just)? (posted|post|advertised|displayed|uploaded|showed|listed|shared)( recently| earlier)?,
  (on|from|in)( your| the)?( last| latest| recent)? (${media}|picture|photo|video|reel|flyer|catalogue|list|display)( ${media})?,
  (for your|your|for) ${media}( ${media})?, (?<=(saw|see|found) .*)online$, i (got|get) your (link|contact|number)( from (my|a) ${people})?,
  (my|a) ${people} (referred me( to you)?|told me about you|recommended you|sent me( your link)?),
  my (${people}s? )?${occasions} is (coming( up)?|near|soon), my ${people} (wants|needs|likes|loves),
  (i( really| just| so much)? |^)(like|love)( your (work|page|things|stuff|products|designs))?(?! to), (is|are|looks?)( so| very| really| too)+ ${praise},
  looks? ${praise}, (?<!^(is|are) .*)(is|are|too|dey) ${praise}, (?<=(this|that|your) )${praise}, fine (o|die|well well),
  (i (want|would like|just want|wanted|need) to|can i|may i|let me|make i) (ask|know|confirm|find out|enquire|check)( if| whether)?,
  (can|could) you (tell me|confirm|check)( if)?, i (was|am|dey) (wondering|asking|ask)( if)?, at least(?= #), quick question,
  sorry( (to|for) (disturb|bother|trouble)(ing)?( you)?| for the (late [a-z]+|disturbance|stress))?, excuse me, no vex, i beg, don allah, i am new here, i mean, i meant,
  i (am|dey) (hungry|craving), at the moment, by the way, one more thing, (for|in|at) ((your|you|the) )?(shop|store|side|hand|end|place),
  (what|how) (about|of), what if,
  (for|as) (gifts?|souvenirs?|events|parties|occasions), (?<!(at|to|in|from|near) )my (house|home|flat|apartment|office|shop|business|company)$, for (christmas|sallah|easter|valentine|personal use|home use),
  to (give|gift|surprise) my ${people}, (with|for) you$, if (you do not mind|i may ask), (i am|i be|na) (a |your )?(new |first time )?customer,
  the one (on|in|for) your ${media}, (that|wey) (i|we) (saw|see), (i|we)( just)? (saw|see)(?= .), a (bit|little)(?= more),
  your (work|things|stuffs?|products|items|page) (is|are|look|dey)( so| very| really)? ${praise}, ${praise} (work|job|page|store|shop), these days, for there,
  (?<=^(does|will|can) )my ${people},
  (give|tell|help|send|let|show) us, (?<=cost )us, up to, (advise|update|inform|enlighten)( me)?( on| of)?, be so kind( as)?,
  (i|we) (am|are) (enquiring|inquiring|writing to ask)( about)?, i (heard|hear say|was told)( that)?, if possible, if any,
  approximately, roughly, usually, normally, at all, right$, as well, instead,
  for (me|myself) and my ${people}, for my ${people} and (i|me)
`);

/** Runs from "for my" to the end of the clause, or to the question that follows. */
export const purposes = phraseList(
  'for (my|our|his|her)( (?!(how|what|is|will|and|plus|with|in|at)( |$))[^ ]+)+',
);

export const statementStarts = phraseList(`
  ^(i|we|my|our|am|just|someone|somebody|a friend|she|he|school|it is (my|for|our)|na (my|for)|this is my|first time|saw|been)
`);

/** A statement with one of these may need the seller. */
export const concerns = phraseList(`
  (wants?|needs?)(?! to (?!(get|have|know|change|return|speak|talk|come|book|see))), looking for, find, prefer, prefers, mean, meant, only, must, should, can, could, fit, go, will, would,
  how, what, which, where, why, who, if, whether, wonder, wondering, ask, hope, budget, ₦, afford, broke, money,
  no, not, never, cannot, cant, didnt, wont, havent, hasnt, was, were, still, yet, waiting, since, again,
  allergic, allergy, pregnant, diabetic, sensitive, problem, issue, complain, complaint, wrong, bad, fake, spoilt, spoil,
  damaged, faulty, missing, angry, unhappy, disappointed, order, ordered, bought, buy, got, came, you (sold|gave|sent|made|did),
  (am|are|stay|live|dey|based) (in|at|for|outside), (am|are) #
`);
