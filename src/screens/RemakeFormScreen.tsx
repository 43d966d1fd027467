import type { ReactElement } from 'react';

import { RemakeForm } from '@components/organisms/remakeForm/RemakeForm';
import { RecordScreen } from '@components/templates/RecordScreen';
import { useRemakeFormState } from '@hooks/useRemakeForm';
import type { ScreenProps } from '@navigation/routes';
import { requestTrackingPrompt } from '@stores/trackingPromptStore';

export function RemakeFormScreen({ route, navigation }: ScreenProps<'RemakeForm'>): ReactElement {
  const query = useRemakeFormState(route.params);

  function openTwinFrame(remakeId: string): void {
    const isEdit = route.params.remakeId !== undefined;
    if (isEdit && navigation.getState().routes.at(-2)?.name === 'TwinFrame') {
      navigation.popTo('TwinFrame', { remakeId });
    } else {
      navigation.replace('TwinFrame', { remakeId });
    }
    if (!isEdit) {
      requestTrackingPrompt();
    }
  }

  return (
    <RecordScreen query={query}>
      {state => <RemakeForm state={state} onSaved={openTwinFrame} />}
    </RecordScreen>
  );
}
