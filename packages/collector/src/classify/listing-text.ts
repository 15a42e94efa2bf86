/** What classifying reads of a listing, with nothing missing and every length bounded. */
export interface ListingText {
  title: string;
  description: string;
  priceText: string;
  isFree: boolean | undefined;
  /** The source's own genres, with commas between. */
  genres: string;
}
