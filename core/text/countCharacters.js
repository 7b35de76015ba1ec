// Length as people count it: a family emoji or an accented letter is one character.
export { countGraphemes as countCharacters } from 'unicode-segmenter/grapheme';
