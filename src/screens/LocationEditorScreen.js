import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function LocationEditorScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
