import { useFormState } from 'react-hook-form';

import { EditorExitGuard } from '../../components/EditorExitGuard';

/** Subscribes to `isDirty` here, so that the first keystroke does not re-render the screen. */
export function FormExitGuard({ isFinished }) {
  const { isDirty } = useFormState();

  return <EditorExitGuard hasChanges={isDirty} isFinished={isFinished} />;
}
