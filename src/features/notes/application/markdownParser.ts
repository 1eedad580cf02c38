import { MarkdownIt } from 'react-native-markdown-display';

/** Treats HTML as text, and does not create links for `javascript:` URLs. Both are its defaults. */
export const markdownParser = MarkdownIt({ linkify: true });
