import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';

export function GearEditorScreen() {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
