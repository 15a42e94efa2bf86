import type { Category } from '@arts-events/domain/records';
import { anyOf } from './signs';

/** Never an event for the public, whatever else the title says. Matched against folded titles. */
const NO_EVENT = new RegExp(
  [
    anyOf(`private (?:event|party|rental|function|booking), closed (?:for|to|on|today|until), (?:museum|library|gallery|galleries|office|building|venue|bar|center|park|branches|libraries)s? (?:is |are |will be )?(?:closed|closes|closing|closure),
      early closing, delayed opening, holiday (?:hours|closure|closing), gift (?:card|certificate)s?, parking (?:pass|only), season (?:pass|subscription|tickets),
      (?:vip|meet and greet|suite|lounge) (?:upgrade|package|add on|access|rental), not a concert ticket, (?:board|committee|council|commission|trustees|staff|membership|advisory|business|general body|annual) meeting,
      public hearing, call for (?:artists|entries|submissions|art), (?:submission|application|entry) deadline, auditions?, no (?:show|music|event|performance)s? (?:tonight|today)`)
      .source,
    '^(?:closed|closure|dark|tba|tbd|hold|test|test event|private|parking|were closed|we are closed|open|bar open|kitchen open)$',
  ].join('|'),
);

/** Things that venues and libraries also host. */
const OTHER_BUSINESS =
  anyOf(`yoga, pilates, zumba, barre, tai chi, qigong, fitness, workout, boot ?camp, meditation, mindfulness, sound bath, wellness, skate night, skating, (?:awards?|annual|tribute|gala) (?:dinner|luncheon), run club, fun run, 5k, 10k,
  trivia, bingo, pub quiz, quiz night, game night, board games?, chess, mah ?jongg?, bridge club, poker, speed dating, dating (?:event|live), singles (?:mixer|night), networking, mixer, watch party, game ?day, tailgate, bar crawl,
  (?:drink|food|lunch|dinner|burger|wing) specials?, half price, taco tuesday, (?:wine|beer|whiskey|bourbon) (?:tasting|dinner|release), bottomless, farmers market, yard sale, (?:book|plant) sale,
  (?:job|career|resource|health|college|internship|involvement) fair, resume, job search, tax (?:help|prep\\w*|aide?), medicare, (?:blood|food|coat|toy) drive, vaccin\\w+, flu shots?, cpr, support group,
  esl, esol, english (?:conversation|class|practice), conversation (?:group|club|circle), citizenship, homework, tutoring, tech (?:help|support), computer (?:class|basics|help), office hours, drop in help,
  info(?:rmation)? session, orientation, graduation, commencement, town hall meeting, volunteers?, clean ?up, training, webinar for, professional development, (?:summer|day|break) camp,
  worship service, bible study, sunday service, shabbat, high holidays?, (?:dissertation|thesis) defense, alumni (?:weekend|reunion), entrepreneurs?, small business, investing, real estate`);

const SPORT =
  anyOf(`wrestling, wwe, aew, ufc, mma, boxing, fight night, monster (?:jam|trucks?), globetrotters, (?:mens|womens) (?:basketball|soccer|lacrosse|volleyball),
  (?:capitals|wizards|mystics|nationals|commanders|hoyas|united|spirit|terrapins) (?:vs?|versus), (?:vs?|versus) (?:washington|georgetown|maryland), pickleball`);

export const isNoEvent = (title: string): boolean => NO_EVENT.test(title);

/** A film, a play or an exhibition may be named "Chess" or "Boxing", and a talk may be about anything. */
export function isOtherBusiness(
  title: string,
  genres: string,
  signed: Category | undefined,
): boolean {
  if (signed !== undefined && signed !== 'other') return false;
  return (
    OTHER_BUSINESS.test(title) ||
    SPORT.test(title) ||
    /^(?:sports?|fitness|health and wellness|business|meetings?)$/.test(genres)
  );
}
