import AppText from '../AppText';

export default function Paragraphs({ text }) {
  return text.split('\n\n').map((paragraph) => <AppText key={paragraph}>{paragraph}</AppText>);
}
