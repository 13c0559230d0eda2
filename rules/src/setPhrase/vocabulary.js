// Every word that the reader knows, exercise names aside. To teach it a word, add it here.
const list = (text) => text.trim().split(/\s*\|\s*/);

const ORDINALS = list(`first | second | third | fourth | fifth | sixth | seventh | eighth | last |
  final | next | top | working | work | back off | backoff | drop | 1 st | 2 nd | 3 rd | 4 th | 5 th`);

/** On the left, the tags that later stages read. On the right, how people say them. */
export const MEANINGS = {
  kg: list('kg | kgs | kilo | kilos | kilogram | kilograms | keys | k g | killos | kilo s'),
  lb: list('lb | lbs | pound | pounds | #'),
  reps: list('rep | reps | repetition | repetitions | wraps | wrap | raps | rap | reds | rips | r'),
  sets: list('sets | sats | rounds | round | working sets | work sets | straight sets | sits'),
  set: list('set | set number'),
  second: list('second | seconds | sec | secs'),
  minute: list('minute | minutes | min | mins'),
  hour: list('hour | hours | hr | hrs | h'),
  meter: list('meter | meters | metre | metres'),
  km: list('km | kms | kilometer | kilometers | kilometre | kilometres'),
  mile: list('mile | miles | mi'),
  yard: list('yard | yards | yd | yds'),
  foot: list('foot | feet | ft'),
  plate: list('plate | plates | wheels'),
  // What these three mean depends on the exercise.
  s: ['s'],
  m: ['m'],
  k: ['k'],

  x: list('x | × | * | by | buy | times | ex'),
  for: list('for | fore'),
  at: list('at | @'),
  with: list('with | w | w / | using | holding'),
  of: list('of | off'),
  and: ['and'],
  ',': [...list(', | . | ; | / | - | – | — | ! | but'), '\n', '|'],
  then: list(`then | than | and then | followed by | after that | dropped to | drop to | down to | up to |
    went up to | went down to | worked up to | dropped down to | bumped it to | bumped up to | →`),
  ordinal: [
    ...ORDINALS.map((ordinal) => `${ordinal} set`),
    ...list('second one | third one | fourth one | fifth one | third | fourth | fifth'),
  ],
  first: list('first | last | final | next'),

  a: list('a | an'),
  oh: list('oh | o'),
  to: list('to | too'),
  point: ['point'],
  hundred: list('hundred | buck'),
  half: ['half'],
  quarter: ['quarter'],
  '1 reps': list('single | single rep'),
  '2 reps': ['double'],
  '3 reps': ['triple'],
  'sets 1 reps': ['singles'],
  'sets 2 reps': ['doubles'],
  'sets 3 reps': ['triples'],
  '2 x': ['twice'],
  '30 second': ['half a minute'],
  '30 minute': ['half an hour'],
  '0.5 mile': list('half a mile | half mile'),
  '10 s': ['tens'],
  '15 s': ['fifteens'],
  '20 s': ['twenties'],
  '30 s': ['thirties'],
  '40 s': ['forties'],
  '50 s': ['fifties'],
  '60 s': ['sixties'],
  '70 s': ['seventies'],
  '80 s': ['eighties'],
  '90 s': ['nineties'],
  '100 s': ['hundreds'],
  'five s': ['fives'],

  effort: list(
    'rpe | r p e | rpe of | rp | rpa | rpd | rpi | effort | felt like | felt like a | felt like an',
  ),
  reserve: list('rir | in reserve | in the tank | left in the tank'),
  warmup: list('warm up | warmup | warm ups | warmups | warmed up | warming up | warm up set | wu'),
  bodyweight: list('bodyweight | body weight | bw | no weight | unweighted | no added weight'),
  bar: list('bar | empty bar | empty barbell'),
  perSide: list(`each side | per side | a side | / side | either side | both sides | each leg |
    per leg | / leg | each arm | per arm | / arm | each hand | per hand | a hand`),

  plus: list('plus | +'),
  add: list('add | added | adding | up | went up | up by | go up'),
  drop: list('drop | dropped | down | minus | take off | took off | went down | down by | strip'),
  heavier: ['heavier'],
  lighter: list('lighter | less'),
  more: ['more'],
  'lb more': ['more pounds'],
  'kg more': ['more kilos'],
  rest: list('rest | rested | rested for | of rest'),
  same: list(`same | again | same thing | same set | repeat | repeat that | ditto | as before |
    as last set | as the last set | as the last one | repeat last set | repeat the last set |
    another set | another one | like that`),
  another: ['another'],
  sameWeight: list('same weight | same load | same wait'),
  sameReps: list('same reps | same wraps'),
  fix: list(`no | nope | i mean | i meant | sorry | actually | wait | scratch that | make that |
    make it | correction | oops | or rather | rather | change that to`),

  // Said often, and meaning nothing.
  '': list(`i | ive | im done with | just | did | done | do | got | get | hit | finished | completed |
    managed | only | log | logged | record | please | ok | okay | alright | all right | right | so |
    uh | um | umm | uhh | er | erm | ah | hmm | yeah | yep | well | like | now | hey | the | my | on |
    in | it | that | thats | was | were | as | this time | today | each | all | total | also | held |
    hold | weight | extra | added weight | assistance | assist | across | lets see | to failure | pr |
    new pr | pb | easy | solid | nice | felt good | felt easy | felt heavy | felt great | felt hard |
    heavy | light | superset | with a belt | belt | belted | with straps | $ |
    knocked out | banged out | : | ( | ) | [ | ] | " | =`),
};

export const NUMBER_WORDS = new Map([
  ...list(`zero | one | two | three | four | five | six | seven | eight | nine | ten | eleven |
    twelve | thirteen | fourteen | fifteen | sixteen | seventeen | eighteen | nineteen`).map(
    (word, value) => [word, value],
  ),
  ...list('twenty | thirty | forty | fifty | sixty | seventy | eighty | ninety').map(
    (word, index) => [word, 20 + index * 10],
  ),
  ...Object.entries({ won: 1, tree: 3, ate: 8, dozen: 12, fourty: 40 }),
]);

/** Before a listed exercise, these name a variant of it: "tempo squat". */
export const VARIANT_WORDS = new Set(
  list(`tempo | banded | band | chain | block | narrow | underhand | overhand | strict | kipping |
    negative | eccentric | elevated | heel | unilateral | supinated | behind | neck | beltless |
    competition | comp | donkey | frog | axle | pike | belt | bear | dual | lean | drag | alt | weighted | loaded`),
);

/** Words of plans, questions and small talk. No exercise has one in its name. */
export const EVERYDAY_WORDS = new Set(
  list(`you | your | youre | he | hes | she | shes | they | we | his | her | their | me | him | them |
    im | ill | id | friend | buddy | guy | bro | dude | man | is | are | am | be | been | have | has |
    had | can | cant | could | couldnt | will | wont | would | should | might | must | not | dont |
    didnt | never | going | gonna | go | want | wanna | need | try | trying | tried | plan | planning |
    aim | aiming | goal | lets | let | left | failed | fail | missed | miss | skipped | skip | almost |
    maybe | about | around | or | if | what | whats | how | when | where | why | who | this | these |
    those | there | here | yesterday | tomorrow | tonight | week | weeks | month | year | years | day |
    days | ago | time | used | usually | said | says | think | thanks | thank | bought | lost | gained |
    weigh | weighs | weighed | cost | costs | call | meet | see | give | take | wants | does | until |
    after | before | from | than | max | timer | break | undo | delete | remove | cancel | its`),
);
