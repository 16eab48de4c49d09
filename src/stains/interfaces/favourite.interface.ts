export interface Favourite {
  guideId: string;
  addedAt: string;
}
