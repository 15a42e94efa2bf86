/** The result, or null if it fails or does not come in time. Some system calls never settle. */
export function resultWithin<Result>(ms: number, work: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** For work that must not hold up the frame which shows a tap. */
export function afterNextFrame(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
