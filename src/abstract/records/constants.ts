export const MAP_LAYOUTS = ['balanced', 'right', 'left', 'down'] as const;
export const BRANCH_STYLES = ['marker', 'pen'] as const;
export const MAP_FONTS = [
  'patrickHand',
  'caveat',
  'kalam',
  'playpenSans',
  'yomogi',
  'zenKurenaido',
  'yuseiMagic',
  'hachiMaruPop',
] as const;
export const PAPER_TYPES = ['grid', 'dot', 'plain', 'lined'] as const;
export const PAPER_COLORS = [
  'cream',
  'white',
  'lemon',
  'peach',
  'rose',
  'lavender',
  'sky',
  'mint',
  'kraft',
] as const;
export const MARKER_COLORS = [
  'red',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'sky',
  'blue',
  'violet',
  'pink',
  'brown',
  'gray',
] as const;
export const NOTE_COLORS = [
  'yellow',
  'orange',
  'pink',
  'green',
  'sky',
  'violet',
] as const;
export const STROKE_COLORS = ['ink', ...MARKER_COLORS] as const;
export const STROKE_TOOLS = ['highlighter', 'pen'] as const;
export const NODE_SIDES = ['L', 'R'] as const;
export const TASK_STATES = ['open', 'done'] as const;
export const TEXT_STYLES = ['bold', 'box', 'strikethrough'] as const;
export const FREE_STICKER_IDS = [
  'star',
  'heart',
  'check',
  'cross',
  'question',
  'exclamation',
  'lightBulb',
  'flag',
  'smile',
  'clock',
] as const;
export const PLUS_STICKER_IDS = [
  'cat',
  'flower',
  'coffee',
  'book',
  'rocket',
  'crown',
  'fire',
  'sun',
  'rainCloud',
  'music',
  'gift',
  'trophy',
] as const;
export const STICKER_IDS = [...FREE_STICKER_IDS, ...PLUS_STICKER_IDS] as const;
export const COLLECTION_NAMES = [
  'maps',
  'nodes',
  'decorations',
  'relations',
] as const;

export const DEFAULT_PAPER_TYPE = 'grid';
export const DEFAULT_PAPER_COLOR = 'cream';
export const DEFAULT_WOBBLE = 50;
