/** The words that carry a person's stance, by the part that they play. Apostrophes are folded away. */
export const GRAMMAR = {
  like: `love, loves, loved, loving, luv, like, likes, liked, enjoy, enjoys, enjoyed, adore, adores, into, fan, fans, prefer, dig,
    want, wants, need, crave, keen, fond, interested, interest, interests, obsessed, crazy about, wild about, big on, care for,
    care about, show me, give me, gimme, send me, recommend, looking for, here for, up for, down for, live for, sucker for, partial to,
    curious, more, mostly, mainly, especially, only, just, yes, yeah, yep, yay, always, sign me up, count me in, bring on,
    nothing but, nothing beats, nothing better than, nothing like, not only, not just, no such thing as too much, all about,
    cant get enough, cannot get enough, never get enough, never enough, not enough, cant resist, cant go wrong, cant beat, cant wait,
    cant live without, cannot live without, couldnt live without, never miss, dont want to miss, hate to miss, hate missing, wouldnt miss,
    never say no, cant say no, wouldnt say no, wont say no, never turn down, never pass up, who doesnt, whats not to,
    never tire of, never get tired of, never tired of, never get sick of, never too much, cant stop, dying to, to die for,
    why is there no, why are there no, why isnt there, why arent there, why no, dont get enough, dont see enough, havent seen enough, isnt enough, arent enough,
    never have too much, cant have too much, never have too many, never have enough,
    👍, ❤, ♥, 😍, 🥰, 💕, 💖, 💙, 💜, 🔥, ✅, 🙌, 🤘, 💯, plussign`,
  dislike: `hate, hates, hated, hating, h8, dislike, dislikes, disliked, detest, loathe, despise, avoid, avoiding, skip, skipping, block, hide, exclude,
    remove, mute, drop, ditch, filter out, leave out, less, fewer, zero, stop, minus, without, sans, pass, enough, too much, too many,
    cant stand, cannot stand, can not stand, cant bear, cant abide, cant stomach, tired of, sick of, bored of, bored by, bored with, fed up,
    done with, im over, so over, allergic, spare me, steer clear, stay away, keep me away, away from, get rid of, gave up on, grew out of, outgrown,
    do without, live without, go easy on, lay off, forget, screw, fuck, uninterested, rather not, rather die, count me out, never been a fan, never been into, never been a big fan, never been my, never been keen, never been fond, havent been enjoying, miss me with, couldnt pay me, dread, refuse, ban, cut out, keep out, suppress, put off by, turned off by, burned out on, burnt out on, sick and tired, not so much,
    why would anyone, who even likes, last thing, least favorite, least favourite, nope, nah, nay, ugh, yuck, ew, eww, meh, yawn, blech, boo,
    no thanks, no thank you, no way, thumbs down, 👎, 🚫, ❌, ⛔, 🤮, 🤢, 🙄, 😴, 💤, 🙅, 😡, minussign`,
  /** Said of something already named: "ballet is wonderful". */
  praise: `great, good, best, amazing, awesome, wonderful, fantastic, beautiful, fun, cool, nice, lovely, perfect, welcome, favorite, favorites,
    favourite, favourites, fave, faves, my thing, my jam, my scene, my style, my vibe, my passion, my speed, my bag, my cup of tea, for me, rules, rocks,
    slaps, makes me happy, grown on me, growing on me, all day, all the way, ftw, instead, makes me want to dance, never gets old, never disappoints, appeal, appeals, excite, excites`,
  scorn: `boring, bores, bore, bored, dull, tedious, awful, terrible, horrible, worst, bad, sucks, suck, stinks, overrated, annoying, annoys, annoy,
    unbearable, insufferable, pretentious, lame, cringe, gross, trash, garbage, torture, a drag, a snooze, a waste, a no, dealbreaker, deal breaker, turn off, turnoff,
    puts me to sleep, put me to sleep, fall asleep, leaves me cold, leave me cold, headache, nightmares, drives me nuts, drives me crazy, drive me nuts,
    drive me crazy, on my nerves, creep me out, creeps me out, freak me out, freaks me out, scare me, scares me, stresses me out, does nothing, do nothing,
    makes me cringe, ears bleed, uncomfortable, anxious, migraine, worse, miserable, too loud, too long, too scary, too slow, is out, out of my, makes me want to, makes me sick, makes me gag, kills me, irritates, irritating, grating, depressing, depresses, exhausting, awkward, corny, cheesy, off the table, lost on me, a pass, are out, can go`,
  shrug: `dont mind, do not mind, wouldnt mind, okay, ok, fine, alright, so so, indifferent, neutral, no opinion, not opposed, not against, no strong feelings, no preference, not sure, unsure,
    take it or leave it, take or leave, nothing against, no problem with, dont know, either way, on the fence, hit or miss`,
  /** What follows is the lesser of two, which is no reason to hide it. */
  lesser: 'more than, rather than, better than, than, over, instead of, as much as, less than',
  not: `no, not, never, nor, neither, none, nothing, non, dont, doesnt, didnt, isnt, arent, wasnt, aint, cant, cannot, wont, wouldnt, couldnt, havent,
    hardly, rarely, barely, no more, no longer, anymore`,
  /** A past view or a lack of experience, which a later remark may settle. */
  past: 'used to, grew up, as a kid, as a teen, as a child, when i was, years ago, back in, at first, thought i, never been, never tried, never seen, havent been, havent seen, havent tried, dont know much',
  others:
    'wife, husband, partner, girlfriend, boyfriend, spouse, mom, dad, parents, friend, friends, roommate, everyone, everybody, people',
  but: 'but, though, although, tho, however, yet, whereas, while, now, nowadays, these days, lately, otherwise, maybe, perhaps',
  except:
    'except, except for, other than, apart from, aside from, besides, unless, anything but, everything but, all but, excluding, save for, as long as its not, as long as it isnt, so long as its not',
  because: 'because, cause, cuz, since, so i, so please',
  and: 'and, or, plus, also, as well as, n, /, +',
  is: 'is, are, was, were, its, thats, theyre, seems, sounds, feels, gets, makes, make, gives, give',
  please: 'please, pls, plz',
} as const;

export type Role = keyof typeof GRAMMAR;

/** Words that add nothing to a stance, so that "not at all, really" has no object. */
export const FILLERS = `i, im, ive, id, ill, me, my, we, us, it, that, this, them, those, these, the, a, an, any, all, at, of, for, to, on, in, with, so, very, really, much, too,
  ever, even, quite, totally, absolutely, definitely, honestly, frankly, simply, seriously, thanks, thank, you, do, does, can, could, would, will, am, be, have, stuff, thing,
  things, kind, kinds, sort, type, huge, big, hard, hell, way, lol, tbh, either, both, one, bit, sorry, general, whatsoever, go, going, see, seeing, watch, watching,
  attend, attending, through, show, shows, event, events, live, most, some, other, about, person, guy, girl, like, stand, get, anything, everything, god, damn, oh, again`;

/** Everyday uses of words that are also tags. */
export const EVERYDAY_PHRASES = `my house, a house, our house, house party, house parties, my country, my soul, the soul, a rock, you rock, rock climbing, i play, we play,
  to play, who play, that play, they play, to book, i book, a trap, swing by, the noise, much noise, loud noise, some space, more space, personal space, small space,
  my family, my health, my class, a fortune, big fan, sounds like, feel like, id like to think, a ton, thank you for, once in a while, right now, the action, on tap, hardcore fan`;

/** Too common to be taken for a performer's name on their own. */
export const COMMON_WORDS = `after, back, bar, bars, before, beer, black, blue, cheap, city, close, cold, come, cover, crowd, crowded, crowds, dark, date, day, days, different,
  dinner, dogs, cats, down, drinks, early, easy, else, evening, evenings, expensive, far, free, friday, from, happy, heavy, hello, here, high, home, hot, how, intimate, large, last,
  late, life, light, little, local, long, lot, lots, loud, low, man, many, maybe, men, metro, monday, money, morning, near, new, next, night, nights, off, old, open, out, outside,
  parking, party, place, places, quiet, random, red, room, rooms, sad, saturday, scary, seats, short, sleep, slow, small, something, sometimes, standing, strange, summer, sunday,
  surprise, sweet, test, there, they, thursday, tickets, time, today, tonight, traffic, tuesday, up, venue, venues, violence, walk, wednesday, week, weekday, weekdays, weekend,
  weekends, weird, what, whatever, when, where, white, who, why, wild, winter, work, world, year, young, your`;
