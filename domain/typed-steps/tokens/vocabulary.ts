import { phraseBook, phrases } from '../text/phrases'

const REST = 'rest|break|pause|recover|recovery|relax|off|transition|descanso|repos|отдых|休息|休憩'

export const REST_WORD = phrases(REST)

/** Words that ask "for how long?", so that a number beside one is a time. */
export const TIMING_WORD = phrases(
  `${REST}|in|out|on|inhale|exhale|hold|wait|work|squeeze|release|for|breathe in|breathe out`
)

/** Words that a number names rather than measures, as in "Warrior 2". */
export const NUMBERED_WORD = phrases(
  'warrior|virabhadrasana|krieger|guerrero|guerrier|round|set|step|level|day|week|phase|part|stage|zone|block|station|' +
    'exercise|pose|position|chapter|lesson|unit|section|page|psalm|verse|figure|number|no.|#|pomodoro|session|interval|rpe'
)

/** Steps that are done once, so that a count beside them may not mean them. */
export const ONCE_WORD = phrases(
  'warm up|warm-up|warmup|cool down|cool-down|cooldown|get ready|savasana|finish|finally'
)

/** Names for a whole routine, as in "7-minute workout". */
export const ROUTINE_WORD = phrases('workout|routine|program|programme|plan|sequence|circuit|tabata|hiit')

/** Words that give a time another meaning than "the length of one step". */
export const QUALIFIER = phrases(
  'between|every|after each|after every|emom|daily|a day|per day|a week|per week|weekly|/day|/week|/km|/mi|/mile|' +
    'per km|per mile|per minute|a minute|/min|each round|each set|each exercise|per round|per set|zwischen|entre|между'
)

/** These carry on a phrase, so that no new step starts with one. */
export const CONTINUATION = phrases(
  'or|with|without|including|incl|of|through|via|at|while|if|until|to|by|per|mit|con|avec|ou|oder'
)

export const REPEAT_WORD = phrases(
  'repeat|repeated|repeating|continue|wiederholen|wiederhole|repetir|repite|repita|répéter|répétez|ripeti|ripetere|' +
    'повторить|повторите|повтор|重复|重複|繰り返し|繰り返す|を繰り返す|반복|दोहराएं|दोहराएँ|كرر'
)

export const AND = phrases('and|und|et|y|e|и|و')

/** Where a line may part. The strongest between two durations wins. */
export const STRENGTH = { tight: 0, and: 1, dash: 2, comma: 3, sentence: 4, strong: 5 }

export const SEPARATOR = phraseBook(
  [
    STRENGTH.strong,
    ';|→|then|and then|followed by|after that|dann|danach|luego|puis|ensuite|depois|затем|потом|然后|ثم|फिर',
  ],
  [STRENGTH.comma, ','],
  [STRENGTH.and, 'and']
)

export const SIDES = phraseBook(
  ...['side', 'leg', 'arm', 'foot', 'hand', 'knee', 'hip', 'shoulder', 'nostril', 'eye', 'wrist', 'ankle'].map(
    (part): [string, string] => [
      part,
      ['each', 'on each', 'for each', 'with each', 'to each', 'per', '/', 'ea']
        .map(each => `${each} ${part}`)
        .join('|'),
    ]
  ),
  ['side', 'e/s']
)

/** These may mean the time twice or the time in all. */
export const VAGUE_SIDES = phrases(
  'both sides|on both sides|either side|on either side|each way|each direction|in each direction|both ways|' +
    'both directions|per direction|l/r|r/l|l+r|pro seite|je seite|jede seite|por lado|cada lado|de chaque côté|' +
    'par côté|per lato|per kant|каждую сторону|каждой стороны|每侧|每边|每側|每邊|左右各|片側|हर तरफ|لكل جانب'
)
