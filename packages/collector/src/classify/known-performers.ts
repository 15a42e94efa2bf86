import { foldText } from '@arts-events/domain/text';
import { itemsOf } from '@arts-events/domain/vocabulary/field';

/** Well-known touring acts by tag. Big rooms often list a name and nothing else. */
export const KNOWN_PERFORMERS: Record<string, string> = {
  'stand-up': `ali wong, amy schumer, anthony jeselnik, atsuko okatsuka, aziz ansari, bassem youssef, bert kreischer, bill burr, bill maher, brian regan,
    chelsea handler, chris rock, dave chappelle, david cross, david spade, demetri martin, fortune feimster, gabriel iglesias, gary gulman, george lopez,
    hannah gadsby, hannibal buress, hasan minhaj, iliza shlesinger, jeff dunham, jerry seinfeld, jim gaffigan, jim jefferies, jimmy carr, jo koy,
    john mulaney, john oliver, josh johnson, kathleen madigan, kathy griffin, katt williams, kevin hart, leanne morgan, leslie jones, lewis black,
    marc maron, margaret cho, maria bamford, mark normand, matt rife, maz jobrani, michelle wolf, mike birbiglia, mike epps, mo amer, nate bargatze,
    nikki glaser, nurse john, patton oswalt, paula poundstone, pete davidson, ramy youssef, ronny chieng, roy wood jr, russell peters, sam morril,
    sarah silverman, sebastian maniscalco, seth meyers, shane gillis, stavros halkias, taylor tomlinson, tig notaro, tom papa, tom segura, trevor noah,
    vir das, wanda sykes, whitney cummings, zarna garg, adam ray, adam sandler, alex edelman, ali siddiq, andrew santino, andrew schulz,
    aparna nancherla, ben schwartz, beth stelling, bob the drag queen, bobby lee, brad williams, brett goldstein, caleb hearon, cedric the entertainer,
    chris distefano, chris fleming, chris tucker, colin jost, colin mochrie, colin quinn, craig ferguson, d l hughley, dan soder, dana carvey, dane cook,
    daniel sloss, daniel tosh, dara o briain, dave attell, deon cole, desi banks, dusty slay, eddie griffin, eddie izzard, eric andre, felipe esparza,
    franco escamilla, fred armisen, gianmarco soresi, hari kondabolu, heather mcmahan, ilana glazer, jack whitehall, james acaster, janeane garofalo,
    jay leno, jay pharoah, jeff arcuri, jeff foxworthy, jenny slate, jessica kirson, jimmy o yang, joe list, joel kim booster, jon stewart, jordan jensen,
    jordan klepper, kevin james, kevin nealon, kumail nanjiani, kyle kinane, louis c k, marcello hernandez, marlon wayans, martin lawrence, matteo lane,
    michael che, michelle buteau, morgan jay, neal brennan, nick kroll, nick offerman, nicole byer, nimesh patel, pete holmes, ralph barbosa, rickey smiley,
    ricky gervais, ron white, rory scovel, russell howard, sarah millican, sarah sherman, sheng wang, theo von, tiffany haddish, tim dillon, todd barry,
    tommy davidson, tracy morgan, trevor wallace, w kamau bell, zakir khan`,
  'hip-hop': `big sean, busta rhymes, cardi b, danny brown, de la soul, denzel curry, doechii, drake, earl sweatshirt, freddie gibbs, j cole, jid, jpegmafia,
    kendrick lamar, lil wayne, lupe fiasco, megan thee stallion, nas, rakim, rick ross, rod wave, the roots, talib kweli, vince staples, wale, wu tang clan`,
  'r-and-b': `anthony hamilton, ari lennox, babyface, boyz ii men, bryson tiller, charlie wilson, chris brown, erykah badu, giveon, jill scott, john legend, kehlani,
    ledisi, mary j blige, maxwell, musiq soulchild, patti labelle, pj morton, raheem devaughn, summer walker, sza, usher`,
  'go-go': 'backyard band, junkyard band, rare essence, trouble funk, sugar bear, chuck brown band',
  jazz: `branford marsalis, chris botti, christian mcbride, cyrus chestnut, diana krall, esperanza spalding, gregory porter, herbie hancock, joshua redman,
    kamasi washington, kenny garrett, pat metheny, robert glasper, samara joy, snarky puppy, stanley clarke, terence blanchard, wynton marsalis`,
  'indie-rock': `alvvays, beach house, big thief, built to spill, car seat headrest, death cab for cutie, deerhoof, dinosaur jr, guided by voices, interpol, japanese breakfast,
    lucy dacus, mitski, modest mouse, the mountain goats, the national, phoebe bridgers, snail mail, soccer mommy, spoon, the strokes, vampire weekend, wilco, yo la tengo`,
  rock: `bruce springsteen, cheap trick, the doobie brothers, foo fighters, foreigner, jack white, journey, the killers, pearl jam, ringo starr, rod stewart,
    santana, sting, styx, weezer, zz top`,
  punk: 'bad religion, the damned, descendents, dropkick murphys, flogging molly, green day, idles, rise against, sex pistols, social distortion, turnstile',
  metal:
    'anthrax, deftones, gojira, gwar, iron maiden, judas priest, lamb of god, mastodon, megadeth, melvins, metallica, opeth, slipknot',
  pop: `ariana grande, billie eilish, bruno mars, carly rae jepsen, chappell roan, charli xcx, dua lipa, ed sheeran, harry styles, jonas brothers, kesha, lady gaga,
    lorde, olivia rodrigo, sabrina carpenter, taylor swift`,
  country:
    'brad paisley, chris stapleton, kacey musgraves, lainey wilson, luke combs, lyle lovett, morgan wallen, tyler childers, vince gill, willie nelson, zach bryan',
  americana: `alison krauss, the avett brothers, brandi carlile, drive by truckers, emmylou harris, indigo girls, jason isbell, lucinda williams, mary chapin carpenter,
    old crow medicine show, patty griffin, rhiannon giddens, sierra ferrell, steve earle, waxahatchee`,
  latin:
    'bad bunny, carlos vives, j balvin, juanes, julieta venegas, karol g, maluma, marc anthony, natalia lafourcade, peso pluma, romeo santos, shakira',
  classical:
    'emanuel ax, hilary hahn, itzhak perlman, joshua bell, lang lang, renee fleming, yo yo ma, yuja wang',
};

const TAG_BY_NAME = new Map(
  Object.entries(KNOWN_PERFORMERS).flatMap(([tag, names]) =>
    itemsOf(names).map((name) => [name, tag] as const),
  ),
);

/** "Jason Isbell and the 400 Unit" is known by its leader. */
export function knownTagsOf(names: readonly string[]): string[] {
  return names
    .map(foldText)
    .flatMap(
      (name) =>
        TAG_BY_NAME.get(name) ?? TAG_BY_NAME.get(name.replace(/ and (?:the|his|her) .*/, '')) ?? [],
    );
}
