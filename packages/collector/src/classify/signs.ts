import type { Category } from '@arts-events/domain/records';
import { itemsOf } from '@arts-events/domain/vocabulary/field';

/** Whole-word alternatives over folded text, from a list with commas between its patterns. */
export const anyOf = (patterns: string): RegExp =>
  new RegExp(`\\b(?:${itemsOf(patterns).join('|')})\\b`);

interface Signs {
  /** In a title or a genre, these say what kind of event it is, wherever it is held. */
  telling: RegExp;
  /** These only lean that way, in a title or a description. */
  leaning: RegExp;
}

/** Where a title has telling signs of two kinds, the earlier kind here wins a tie. */
export const SIGNS: Record<Category, Signs> = {
  film: {
    telling:
      anyOf(`screenings?, film (?:series|festival|fest|club|night|program|premiere), movie (?:night|series|matinee)s?, movies? (?:on|in|under|at) the, (?:family|outdoor|free|summer) (?:movie|film)s?,
      double feature, picture show, in (?:16|35|70) ?mm, documentary, short films, ^films?, ^movies?, ^cinema, 4k restoration`),
    leaning: anyOf(
      `films?, movies?, cinema, filmmakers?, documentary, screenings?, subtitles, dcp, \\d+ min, dir, directors? \\w+ \\w+, animated, shorts`,
    ),
  },
  comedy: {
    telling: anyOf(
      `comedy(?! of errors), comedians?, stand ?up(?! for| to), improv, comics? showcase, roast battle`,
    ),
    leaning: anyOf(
      `comedians?, stand ?up, comedy (?:special|central|show|club|tour|festival), improv, jokes?, laughs?, comedia, humor, netflix special, snl, saturday night live, podcast, funny, hilarious`,
    ),
  },
  talk: {
    telling:
      anyOf(`lectures?, (?:artists?|gallery|book|author|curators?|art|spotlight|lunchtime|public|science|history) talks?, in conversation, conversations? with, panel, symposium, colloquium, seminar, webinar, keynote,
      discussions?, book (?:launch|signing|club|group|event), author (?:event|visit), meet the author, poetry (?:reading|night|slam), reading series, speaker series, discusses, roundtable, forum, podcast, ^talks?, talks$, (?:art|curator|gallery|fireside) chats?, meet the (?:artist|curator|expert|scientist)s?`),
    leaning: anyOf(
      `talks?, lectures?, discuss\\w*, conversations?, authors?, panelists, speakers?, professor, historians?, scholars?, moderated, new book, memoir, poetry, poets?, readings?, presentation, q and a, podcast, learn (?:about|how), ^how, ^why, with dr, online, virtual`,
    ),
  },
  other: {
    telling:
      anyOf(`workshops?, (?:art|drawing|painting|dance|writing|pottery|acting|improv|master) ?class(?:es)?, story ?times?, story hour, (?:open|art|teen|family|kids|drop in) studio, (?:family|community) (?:day|festival), reception, open house,
      (?:guided|gallery|walking|highlights?|docent|exhibition|garden|museum|led|spotlight|architecture|building|house|collection|public) tours?, ^tours?, (?:art|craft|holiday|makers|night|flea) (?:market|fair), scavenger hunt, paint and sip, figure drawing,
      after hours at, extended hours, an? tour, edit ?a ?thon, drop in, (?:family|kids|childrens|teen) programs?, play ?dates?, (?:knitting|crochet|sewing|craft|sketch\\w*) (?:circle|club), art ?making, story ?slam, gallery opening, demonstration`),
    leaning: anyOf(
      `hands on, activities, crafts?, crafting, drop in, supplies, materials (?:are )?provided, participants, docents?, guided, ranger, celebrations?, festival, workshops?, story ?time, families, create, sketching, happy hour, costume party, open late, pop up, tour is, tour of, explore works, storytelling, day$`,
    ),
  },
  theater: {
    telling: anyOf(
      `the musical, a (?:new )?musical$, stage play, a (?:new )?play, staged reading, choreographer, ballet, (?<!at the |soap )opera(?! house), dance (?:company|theat(?:er|re)|ensemble|concert|performance), puppets?, cirque, circus(?= |$)(?<!^circus), nutcracker, burlesque, drag (?:show|brunch), magic show, on ice, ^theat(?:er|re)$, childrens theat(?:er|re)`,
    ),
    leaning: anyOf(
      `playwrights?, dance, theat(?:er|re), (?:this|new|the|winning|classic|act) (?:play|musical), production, broadway, tony, choreograph\\w+, dancers, directed by, cast, shakespeares?, off broadway, theatrical, puppetry, magician, illusionist, adaptation`,
    ),
  },
  exhibition: {
    telling: anyOf(
      `exhibitions?, exhibits?, (?:juried|group|solo|art|members) (?:art )?show(?<!solo show), (?:paintings|drawings|photographs|sculptures|prints|works|selections|highlights|masterpieces) (?:by|from), ^galleries, on view, retrospective`,
    ),
    leaning: anyOf(
      `exhibitions?, exhibits?, on view, on display, installations?, artworks?, paintings, photographs, sculptures, portraits, prints, objects, commissioned, artifacts, collection, galleries, \\d+ works, works (?:by|from|on), showcases, masterpieces, pieces, centuries`,
    ),
  },
  concert: {
    telling: anyOf(
      `concerts?, live (?:music|jazz|band), recital, orchestra, symphony, philharmonic, quartet, quintet, trio, choir, chorus, chorale, (?:album|record|ep) release, dj set, b2b, (?:cello|violin|viola|piano|flute|organ|soprano|tenor|baritone)$, jam session, ^music$, (?:music|jazz) (?:festival|series|jam|night)`,
    ),
    leaning: anyOf(
      `concerts?, bands?, albums?, songs?, singers?, songwriters?, musicians?, music, ensemble, guitarist, pianist, vocalist, composers?, djs?, tribute, jazz, (?:world|us|american|\\d\\d\\d\\d) tour`,
    ),
  },
};

/** Titles that hold another kind's word, or happen at another kind's venue, and are still this kind. */
export const OVERRIDING_SIGNS: Partial<Record<Category, RegExp>> = {
  other:
    anyOf(`(?:exhibition|exhibit|curators?|backstage) (?:tours?|opening|reception), (?:opening|closing|artists?) reception, (?:dance|day\\w*|block|costume|brunch) party, silent disco, story ?slam,
    karaoke, (?:improv|comedy|acting|film|dance|ballet) (?:workshop|class)`),
  film: anyOf(
    'film (?:screening|series|forum|festival), screening (?:and|with) (?:panel|discussion|talk|q)',
  ),
};
