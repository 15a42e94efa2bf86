import { foldText } from '@arts-events/domain/text';

const MAX_NAME_WORDS = 7;

const PRESENTER = /^(.{2,60}?) (?:presents?|pres\.|presenta)(?:\W{1,3}|$)/i;
const LEAD_IN =
  /^(?:(?:an? (?:\w+ ){0,2})?(?:evening|afternoon|night) with|live (?:music|jazz)(?: with|:)|(?:early|late) show\W|in concert:|music (?:in .{1,30} )?by\W*|(?:very )?special guests?\W|and|with|plus)\s*/i;
const ASIDE = /\([^()]*(?:\)|$)|\[[^[\]]*\]|["“][^"“”]*["”]|@.*/g;
const PART_BREAK = /\s[-–—|]+\s?|[-–—|]+\s|:\s|[–—]/;
const NAME_BREAK =
  /[,;•·]|\s(?:\+|\/{1,2}|x|b2b|b3b|vs\.?|with|feat\.?|ft\.?|featuring:?|starring)\s|\sw\/\s?/i;
const NAME_TAIL =
  /\s(?:live(?: (?:in|at|from|on) .*)?|in concert|on tour|(?:and|&) friends|dj set|solo|acoustic|(?:plays|sings|performs|celebrates|celebrating) .*|(?:north american?|usa?|world|fall|spring|summer|winter) (?:tour ?)?(?:20\d\d)?(?: tour)?|20\d\d(?: tour)?)!*$/i;
/** Words that name an occasion, so that a phrase with one is nobody's name. */
const OCCASION =
  /\b(?:tour|shows?|night|nights|nite|party|festival|fest|jazzfest|series|concerts?|showcase|tribute|celebration|anniversary|release|open mic|jam|brunch|karaoke|sessions?|recital|matinee|gala|benefit|fundraiser|edition|finals?|battle|tournament|(?:match|matches|round|week|part) \d+|experience|music of|songs of|rave|afterparty|christmas|holiday|halloween|new years?|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|comedy|improv|live music|program|performance|tba|tbd|guests?|doors|all ages|tickets?|free admission|presented by|hosted by|season|annual|vol|no \d+|\d+ ?[ap]m|years)\b|^(?:more|friends|live|support|dj|djs|fri|sat|solo|piano|guitar|violin|cello|vocals|conductor|soprano|tenor|band|dc|washington|d c|\d+)$/;

function namesIn(part: string): string[] {
  return part
    .split(NAME_BREAK)
    .map((name) =>
      name
        .trim()
        .replace(LEAD_IN, '')
        .replace(LEAD_IN, '')
        .replace(NAME_TAIL, '')
        .replace(/^[\s*:-]+|[\s*:-]+$/g, ''),
    )
    .filter((name) => {
      const folded = foldText(name);
      return (
        folded.length > 1 && folded.split(' ').length <= MAX_NAME_WORDS && !OCCASION.test(folded)
      );
    });
}

/** What follows the headliner's part is a tour or a subtitle, up to any support acts. */
function supportIn(part: string): string[] {
  const at = part.search(/\s(?:with|w\/|feat\.?|ft\.?|featuring)\s|(?<=\btour(?: 20\d\d)?),/i);
  return at < 0 ? [] : namesIn(part.slice(at));
}

/** The acts that a concert's or a comedy show's title names, headliner first. */
export function lineUpOf(title: string): string[] {
  const bare = title.replace(ASIDE, ' ').replace(/\s+/g, ' ').trim().replace(LEAD_IN, '');
  const presented = PRESENTER.exec(bare);
  const rest = bare.slice(presented?.[0].length ?? 0);
  const parts = rest.split(PART_BREAK);
  const first = parts.findIndex((part) => namesIn(part).length > 0);
  const isOwnShow = presented && (first < 0 || /\btour\b/i.test(parts[0] ?? ''));
  const presenter = isOwnShow ? namesIn(presented[1] ?? '') : [];
  if (first < 0) return presenter;
  return [
    ...presenter,
    ...namesIn(parts[first] ?? ''),
    ...parts.slice(first + 1).flatMap(supportIn),
  ];
}

const HONOREE = /\b(?:tribute to|salute to|music of|songs of) ([^:(,|–—]+)/i;

/** Whose music a tribute plays. They are not on the bill, but their genre is. */
export const honoreesOf = (title: string): string[] => HONOREE.exec(title)?.slice(1) ?? [];

const PERSON = String.raw`\p{Lu}[\p{L}'’.-]+(?: \p{Lu}[\p{L}'’.-]*){1,2}`;
const SPEAKER = new RegExp(
  String.raw`(?:\b(?:with|featuring)|^(?:Author|Artist|Book) Talk:) (${PERSON})(?:,? (?:and|&) (${PERSON}))?(?=$|[,:(]| [-–—(])`,
  'u',
);

/** A talk's title is mostly its subject, so only a name that is plainly introduced counts. */
export function speakersOf(title: string): string[] {
  const names = SPEAKER.exec(title)?.slice(1) ?? [];
  return names.filter(
    (name) => name && !/^(?:The|An?|Our|Your) /.test(name) && !OCCASION.test(foldText(name)),
  );
}
