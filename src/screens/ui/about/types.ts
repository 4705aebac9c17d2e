export type License = {
  name: string;
  /** The version and licence name. */
  summary: string;
  /** Empty when the package has no licence file. */
  text: string;
};
