export { encodeXmind } from '../lib/documents/encodeXmind';
export { serializeMermaid } from '../lib/documents/serializeMermaid';
export { serializeOpml } from '../lib/documents/serializeOpml';
export { encodeWord } from '../lib/documents/word/encodeWord';
