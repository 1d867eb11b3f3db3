/** What a shared image leaves out. */
export interface Privacy {
  /** Also hides the counts from which a percentage follows, and every mention of the target. */
  hidesPercentage: boolean;
  hidesIdentity: boolean;
  hidesSubjects: boolean;
}

export const NOTHING_HIDDEN: Privacy = {
  hidesPercentage: false,
  hidesIdentity: false,
  hidesSubjects: false,
};
