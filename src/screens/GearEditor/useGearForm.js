import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { useForm } from '../../components/useForm';
import { saveGearItem } from '../../data/gearThunks';
import { createGearFormSchema, getEmptyFormValues, getItemFormValues } from '../../domain/gearForm';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';

/**
 * The form for `storedItem`, or for a new item in `category`. `saveItem(onSaved)` validates and
 * saves it. `lastSave` is null, or the `name` and the `saveGearItem` `status` of the last attempt.
 * `startNewItem` empties the form and keeps its category.
 */
export function useGearForm({ storedItem, category, tempUnit }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { decimalSeparator } = useFormatters();
  const form = useForm({
    schema: useMemo(() => createGearFormSchema({ storedItem, tempUnit }), [storedItem, tempUnit]),
    initialValues: storedItem
      ? getItemFormValues(storedItem, { tempUnit, decimalSeparator })
      : getEmptyFormValues(category),
  });
  const [itemId, setItemId] = useState(() => storedItem?.id ?? createUuid());
  const [lastSave, setLastSave] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  // The second press of a double tap can precede the render that disables Save.
  const isSavingRef = useRef(false);

  async function saveFields(fields, onSaved) {
    isSavingRef.current = true;
    setIsSaving(true);
    setLastSave(null);
    const status = await dispatch(saveGearItem({ ...fields, id: itemId }));
    isSavingRef.current = false;
    setIsSaving(false);
    setLastSave({ status, name: fields.name });
    if (status !== 'photoImportFailed') {
      haptics.playTick();
      onSaved();
    }
  }

  function saveItem(onSaved) {
    if (!isSavingRef.current) {
      form.submitForm(fields => saveFields(fields, onSaved));
    }
  }

  function startNewItem() {
    setItemId(createUuid());
    form.resetForm(getEmptyFormValues(form.values.category));
  }

  return { form, isSaving, lastSave, saveItem, startNewItem };
}
