import { phraseList, wordList } from './lists';

export const politeWords = wordList(`
  please o sha sef joor jare abi ehn eh fa kwa so and but also then ma mam maam sir madam oga
  boss dear sis bro bros aunty aunt uncle mummy mama papa chief chairman hun bae darling fam guy
  guys mr mrs miss alhaji alhaja hajia mallam nne nna baba iya daddy seller vendor customer
`);

/** Words that carry no meaning of their own in a question about an item. */
export const fillers = new Set([
  ...politeWords,
  ...wordList(`
    a an the this that these those it its them they one ones am e i we you your me our my
    is are be been being do does did has have get got will would can could go fit dey don na shey
    of for in on at to with or plus too if as by from about wey which what there here like
    se nko ni ne ka bu yin yi yen ke kwanu ba nke ahu din wannan ah wow oya sister brother love
    already still just only even really actually exactly currently presently readily again maybe perhaps
    any some each per all either other another same such single normal hope sure yes well
    kind type brand size colour flavour version model package style range variant option
    item items product products service thing things stuff
    send drop share tell show know see check make let want need buy buying take taking pick
    picking getting ordering come comes x reach
    remind confirm forgot remember resend dm curious wondering lets say nowadays lately quickly
    honestly basically generally typically specifically precisely possibly hopefully
    anyway meanwhile btw though however otherwise finally lastly else ehen omo chai hmm
  `),
]);

/** Stands for the item being talked about. */
export const pronouns = wordList('it its am e them they');
export const pointers = wordList('this these');
export const definites = wordList('the this that these those');
export const anyItem = wordList('one ones items things products stuff');
export const joiners = wordList('and plus with or vs');

/** Words of a name that tell nothing about the item. */
export const nameLinks = wordList(
  'a an the and with for of in on per to by or',
);

const auxiliary = '(can|could|do|does|did|will|would|is|are|shey|hope|should)';

/** Where a new question starts although no punctuation says so. */
export const clauseStarts = phraseList(`
  (?<!what )(and|but|also|then|plus)( also| please)? (${auxiliary}|how|what|when|where|which|any|if|i|we|you|e|need|want),
  (and|plus|with|including)( the)? (delivery|shipping|waybill|account|location), and (the|your),
  (?<=(how much .+|price.*|available|in stock|still dey) )((can|do|will) you|you dey|you fit)
    (deliver|ship|send|waybill|reduce|accept|allow),
  (?<=(how much .+|price .+|available) )(can i|i fit|(when|where|how) (will|can)( i)?|how soon|any discount|hope),
  (?<=(how much (is|are|be|for) .+|price of .+|available|in stock|still dey) )((is|does|will) it(?= .)|e (fit|go)(?= (?!be|cost))|how do i|do you(?! (sell|charge|have|get)( |$)))
`);

/** A fragment that says which thing the question before it meant. */
export const afterthoughts = phraseList(
  '^the .* (one|ones|type|kind)$, ^i mean, ^not, ^(for|with|without|in)',
);

export const questionStarts = phraseList(`
  ^(ok )?(${auxiliary}|what|which|na|e|i fit|has)(?! (about|of|if))(?= .), (get|has|have|fit)(?= .), (?<=. )na(?= .)
`);

/** "What fruits are in the fruit salad?" asks for its contents, in words of its name. */
export const partQuestions = phraseList(
  '^(what|which) [a-z]+ (is|are|dey|comes?) (in|inside|on)',
);

/** Tells what the buyer owns already, which is no request for another. */
export const possessions = phraseList(`
  ^(i|we)( already| don| still)? (have|own|get)( got)? (an?|my|our|the), ^(here|this|that|see)( is| na)? (my|our)
`);

/** Asking to have a service done names no other thing. */
export const serviceVerbs = wordList(`
  write prepare create handle process build develop draft arrange organise run design done
  print sew doing making record conduct plan set up carry perform obtain apply
  snap old new existing dirty cracked
  rent hire out help someone session setup booking book job work
`);

/** Fillers that can also be part of a thing's name, as in "the drop earrings". */
export const doubleDuty = wordList(`
  normal drop check show pick can mama papa mummy sister boss chief guy love uncle hope
  share range model service
`);
/** Fillers that name a thing after one of the `determiners`. */
export const nounsToo = wordList('will can check show');
export const determiners = wordList('a an the my your');
/** Fillers that make another thing of the word before them, as in "eye drop". */
export const compoundEnds = wordList('drop check show pick range');
export const beforeNames = wordList(
  'a an the this that your is be for of have get sell any',
);

/** Asks the seller to do something, so its verb matters. */
export const requests = phraseList(
  '(can|could|will|would|make) you, you (fit|go)',
);
