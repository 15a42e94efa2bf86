import type { Line } from './line';

const NOT_UPCOMING =
  /^(?:(?:past|previous|archived?|recent(?:ly)?)(?: (?:[\w&]+ )?(?:events?|exhibit\w*|shows?|productions?|performances?|concerts?|programs?|seasons?|posts?|comments?|articles?|closed))?|archives?|(?:latest |recent |in the |related )?(?:news|press(?: releases)?|stories)|(?:from the |our )?blog|(?:opening |museum |gallery |box office |holiday )?hours)\W*$/i;

/** Leaves out what stands under headings such as "Past exhibitions", "News" and "Hours". */
export function withoutSideSections(lines: Line[]): Line[] {
  let open: { level: number; depth: number } | undefined;
  let skippedGap = Infinity;
  return lines.flatMap((line, at) => {
    const level = line.box.heading;
    if (open && (line.gap < open.depth || (level > 0 && level <= open.level))) open = undefined;
    // A heading that is a link, or that follows its like, is a tab rather than a section's start.
    const isTab = line.href !== undefined || lines[at - 1]?.box.heading === level;
    if (!open && level > 0 && !isTab && NOT_UPCOMING.test(line.text)) {
      open = { level, depth: Math.floor(lines[at + 1]?.gap ?? 0) };
    }
    const gap = Math.min(skippedGap, line.gap);
    skippedGap = open ? gap : Infinity;
    return open ? [] : [{ ...line, gap }];
  });
}
