import FactRow from '../../Components/FactRow';
import TermButton from '../../Components/reading/TermButton';

/** A fact of the chart that opens the meaning of every term in it, and of any more in `terms`. */
export default function TermFact({ name, value = '', detail, terms }) {
  const text = [name, value, detail].filter(Boolean).join(', ');
  return (
    <TermButton label={text} about={text} terms={terms}>
      <FactRow name={name} value={value}>
        {detail}
      </FactRow>
    </TermButton>
  );
}
