import CheckIcon from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';

/** A row that shows the selected one of `options`, each `{ value, label }`, and opens them all. */
export function ChoiceRow({ icon, label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  const selectedOption = options.find(option => option.value === value);

  function handleSelect(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label={label} variant="inset">
            {options.map(option => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option === selectedOption}
                label={option.label}
                trailingIcon={option === selectedOption ? CheckIcon : null}
                valueColor="accentText"
                onPress={() => handleSelect(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      ) : null}
    </>
  );
}
