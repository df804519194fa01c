import Deferred from '../../Components/Deferred';
import Section from './Section';

const plain = (section) => <Section key={section.id} {...section} />;

/** A reading's sections, then `children`. Only the first is needed to fill the screen. */
export default function Sections({ sections: [first, ...rest], render = plain, children }) {
  return (
    <>
      {render(first)}
      <Deferred>
        {rest.map(render)}
        {children}
      </Deferred>
    </>
  );
}
