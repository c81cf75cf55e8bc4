import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { saveGearItem } from '../../data/gearThunks';
import { createGearFormSchema, getEmptyFormValues, getItemFormValues } from '../../domain/gearForm';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';

/**
 * The form for `storedItem`, or for a new item in `category`. `submitForm(onSaved)` validates and
 * saves it. `lastSave` is null, or the `name` and the `saveGearItem` `status` of the last attempt.
 * `resetForm` starts another new item in the same category.
 */
export function useGearForm({ storedItem, category, tempUnit }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { formatNumber } = useFormatters();
  // `parseDecimal` accepts only these two separators.
  const decimalSeparator = formatNumber(0.5, 1).includes(',') ? ',' : '.';
  const form = useForm({
    mode: 'onTouched',
    resolver: standardSchemaResolver(createGearFormSchema({ storedItem, tempUnit })),
    defaultValues: storedItem
      ? getItemFormValues(storedItem, { tempUnit, decimalSeparator })
      : getEmptyFormValues(category),
  });
  // Refs, because the second press of a double tap can precede the render that disables Save.
  const isSubmittingRef = useRef(false);
  const itemIdRef = useRef(storedItem?.id ?? null);
  const [lastSave, setLastSave] = useState(null);

  async function saveFields(fields) {
    itemIdRef.current ??= createUuid();
    const status = await dispatch(saveGearItem({ ...fields, id: itemIdRef.current }));
    setLastSave({ status, name: fields.name });
    return status !== 'photoImportFailed';
  }

  async function submitForm(onSaved) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setLastSave(null);
    const isSaved = await form.handleSubmit(saveFields)();
    isSubmittingRef.current = false;
    if (isSaved) {
      haptics.playTick();
      onSaved();
    }
  }

  function resetForm() {
    itemIdRef.current = null;
    form.reset(getEmptyFormValues(form.getValues('category')), { keepFieldsRef: true });
  }

  return { form, lastSave, submitForm, resetForm };
}
